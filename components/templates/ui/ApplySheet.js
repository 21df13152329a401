import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../services/records/hooks.js';
import { FormFieldPicker } from '../../fieldPicker/index.js';
import { FormSegmentedControl, FormSelect, FormSheet } from '../../forms/index.js';
import { useNameOptions } from '../../records/hooks/useNameOptions.js';
import { Banner } from '../../ui/index.js';
import { useApplyForm } from '../hooks/useApplyForm.js';

const SCOPES = ['farm', 'plot', 'fields'];

export function ApplySheet({ template, onClose }) {
  const { t } = useTranslation('calendar');
  // A farm or a plot without fields has nothing to apply the template to.
  const allFields = useRecords('field');
  const farmOptions = useNameOptions('farm', { id: [...new Set(allFields.map((field) => field.farmId))] });
  const { form, scope, farmId, fields, replacedCount } = useApplyForm({
    template,
    defaultFarmId: farmOptions.length === 1 ? farmOptions[0].value : null,
    onSaved: onClose,
  });
  const plotOptions = useNameOptions('plot', { farmId, id: [...new Set(allFields.map((field) => field.plotId))] });

  function clearSelection() {
    form.setValue('plotId', null);
    form.setValue('fieldIds', []);
  }

  return (
    <FormSheet
      form={form}
      title={t('apply.title')}
      submitLabel={fields.length > 0 ? t('apply.submitCounted', { count: fields.length }) : t('apply.submit')}
      onClose={onClose}
    >
      {farmOptions.length > 1 && (
        <FormSelect
          name="farmId"
          label={t('vocabulary:recordType.farm')}
          options={farmOptions}
          onChange={clearSelection}
        />
      )}
      <FormSegmentedControl
        name="scope"
        label={t('apply.scope')}
        options={SCOPES.map((value) => ({ value, label: t(`apply.scopes.${value}`) }))}
      />
      {scope === 'plot' && (
        <FormSelect name="plotId" label={t('vocabulary:recordType.plot')} options={plotOptions} disabled={!farmId} />
      )}
      {scope === 'fields' && <FormFieldPicker isMultiple name="fieldIds" farmId={farmId} disabled={!farmId} />}
      {replacedCount > 0 ? (
        <Banner tone="warning" message={t('apply.replaces', { count: replacedCount })} />
      ) : (
        <Banner tone="neutral" message={t('apply.explanation')} />
      )}
    </FormSheet>
  );
}
