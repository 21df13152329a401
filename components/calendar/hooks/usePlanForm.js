import { buildPlanChanges } from '@zafral/domain/calendar/fieldPlans.js';
import { createPlanFormSchema } from '@zafral/domain/calendar/formSchemas.js';
import { getPlannedCutDate } from '@zafral/domain/fields/nextCut.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';
import { useToast } from '../../ui/index.js';

export function usePlanForm({ field, plan, templates, onSaved }) {
  const { t } = useTranslation('calendar');
  const store = useRecordStore();
  const showToast = useToast();
  return useDraftForm({
    schema: useMemo(() => createPlanFormSchema(field), [field]),
    defaultValues: {
      templateId: plan?.templateId ?? (templates.length === 1 ? templates[0].id : null),
      plannedCutDate: getPlannedCutDate(field, plan),
    },
    onSubmit: (values) => store.save(buildPlanChanges(field.id, plan, values)),
    onSaved() {
      showToast(t('plan.saved'));
      onSaved();
    },
  });
}
