import { buildPlanChanges } from '@zafral/domain/calendar/fieldPlans.js';
import { createPlanFormSchema } from '@zafral/domain/calendar/formSchemas.js';
import { getPlannedCutDate } from '@zafral/domain/fields/nextCut.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';

export function usePlanForm({ field, plan, templates, onSaved }) {
  const { t } = useTranslation('calendar');
  const store = useRecordStore();
  return useDraftForm({
    schema: useMemo(() => createPlanFormSchema(field), [field]),
    defaultValues: {
      templateId: plan?.templateId ?? (templates.length === 1 ? templates[0].id : null),
      plannedCutDate: getPlannedCutDate(field, plan),
    },
    onSubmit: (values) => store.save(buildPlanChanges(field.id, plan, values)),
    getSuccessMessage: () => t('plan.saved'),
    onSaved,
  });
}
