import { getNextCutDate } from '@zafral/domain/fields/nextCut.js';
import { sortByName } from '@zafral/domain/text.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecords } from '../../../services/records/hooks.js';
import { FormDateInput, FormSelect, FormSheet } from '../../forms/index.js';
import { usePlanForm } from '../hooks/usePlanForm.js';

export function PlanSheet({ field, plan, onClose }) {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormat();
  const templates = useRecords('planTemplate');
  const form = usePlanForm({ field, plan, templates, onSaved: onClose });
  const defaultCutDate = getNextCutDate(field, null);
  const options = sortByName(templates).map(({ id, name, items }) => ({
    value: id,
    label: name,
    description: t('templates.activityCount', { count: items.length }),
  }));
  return (
    <FormSheet form={form} title={t('plan.title')} onClose={onClose}>
      <FormSelect optional name="templateId" label={t('vocabulary:recordType.planTemplate')} options={options} />
      {defaultCutDate && (
        <FormDateInput
          optional
          name="plannedCutDate"
          label={t('plan.plannedCutDate')}
          hint={t('plan.plannedCutHint', { date: formatDate(defaultCutDate) })}
        />
      )}
    </FormSheet>
  );
}
