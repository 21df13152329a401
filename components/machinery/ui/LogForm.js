import { summarizeLogs } from '@zafral/domain/machinery/machineUse.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../services/records/hooks.js';
import { FormDateInput, FormNumberInput, FormScreen, FormSelect } from '../../forms/index.js';
import { useCatalogOptions } from '../../resources/hooks/useCatalogOptions.js';
import { useFigureStats } from '../../resources/hooks/useFigureStats.js';
import { IconButton, InputPair, ResultCard } from '../../ui/index.js';
import { useLogForm } from '../hooks/useLogForm.js';
import { FormTaskSelect } from './TaskSelect.js';

const RESULT_FIGURES = ['hours', 'haPerHour', 'fuelLPerHour'];

const toQuantity = (value) => (typeof value === 'number' && value >= 0 ? value : null);

function LogResult() {
  const buildStats = useFigureStats();
  const typedValues = useWatch({ name: ['startHours', 'endHours', 'haWorked', 'fuelL'] });
  const [startHours, endHours, haWorked, fuelL] = typedValues.map(toQuantity);
  if (startHours === null || endHours === null || endHours <= startHours) return null;
  const figures = summarizeLogs([{ startHours, endHours, haWorked, fuelL }]);
  const knownNames = RESULT_FIGURES.filter((name) => figures[name] !== null);
  return <ResultCard stats={buildStats(figures, knownNames).map((stat) => ({ ...stat, large: false }))} />;
}

/** Takes the options of `useLogForm`. */
export function LogForm(formOptions) {
  const { t } = useTranslation('resources');
  const { log, today, backHref } = formOptions;
  const { form, resetStartHours, requestDeletion } = useLogForm(formOptions);
  const machineId = useWatch({ control: form.control, name: 'machineId' });
  const machine = useRecord('machine', machineId);
  const machineOptions = useCatalogOptions('machine', machineId);

  return (
    <FormScreen
      form={form}
      title={t(log ? 'log.edit' : 'log.add')}
      subtitle={log && machine?.name}
      backHref={backHref}
      actions={log && <IconButton icon="trash-can-outline" label={t('log.delete')} onPress={requestDeletion} />}
    >
      {!log && (
        <FormSelect
          name="machineId"
          label={t('vocabulary:recordType.machine')}
          hint={machine && t('log.currentReading', { hourMeter: machine.hourMeter })}
          options={machineOptions}
          emptyMessage={t('log.noMachines')}
          onChange={resetStartHours}
        />
      )}
      <InputPair>
        <FormNumberInput name="startHours" label={t('log.startHours')} unit="h" />
        <FormNumberInput name="endHours" label={t('log.endHours')} unit="h" />
      </InputPair>
      <InputPair>
        <FormNumberInput optional name="haWorked" label={t('log.area')} unit="ha" />
        <FormNumberInput optional name="fuelL" label={t('figures.fuelL')} unit="L" />
      </InputPair>
      <LogResult />
      <FormTaskSelect name="taskId" machineId={machineId} today={today} />
      <FormDateInput name="date" label={t('log.date')} max={today} />
    </FormScreen>
  );
}
