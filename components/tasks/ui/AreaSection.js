import { roundTo } from '@zafral/domain/numbers.js';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormNumberInput, FormStepper } from '../../forms/index.js';
import { Banner, Card, InputPair, Section, Text } from '../../ui/index.js';

/** `areaHa` is the field's area, and `recordedHa` the sum of the task's saved progress entries. */
export function AreaSection({ areaHa, plannedHa, doneHa, recordedHa, today }) {
  const { t } = useTranslation('tasks');
  const addedHa = roundTo(doneHa - recordedHa);
  const areaProps = { unit: 'ha', max: areaHa, selectTextOnFocus: true };
  return (
    <Section title={t('form.area')}>
      <Card>
        <InputPair>
          <FormNumberInput name="plannedHa" label={t('form.plannedHa')} {...areaProps} />
          <FormNumberInput name="doneHa" label={t('form.doneHa')} placeholder="0" {...areaProps} />
        </InputPair>
        {(plannedHa > areaHa || doneHa > areaHa) && (
          <Banner tone="warning" message={t('form.exceedsField', { areaHa })} />
        )}
        {addedHa > 0 && (
          <>
            <Text variant="caption" color="muted">
              {t('form.progressHint', { ha: addedHa })}
            </Text>
            <FormDateInput name="workDate" label={t('progress.date')} max={today} />
            <FormStepper name="workers" label={t('progress.workers')} optional />
          </>
        )}
      </Card>
    </Section>
  );
}
