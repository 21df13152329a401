import { buildTemplateAssignment } from '@zafral/domain/calendar/fieldPlans.js';
import { idSchema, withCode } from '@zafral/domain/records/schemaParts.js';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRecords, useRecordStore } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';

const fieldIdsSchema = z.array(idSchema).refine((ids) => ids.length > 0, withCode('required', 'fieldIds is empty'));

const applySchema = z.discriminatedUnion('scope', [
  z.object({ scope: z.literal('farm'), farmId: idSchema }),
  z.object({ scope: z.literal('plot'), farmId: idSchema, plotId: idSchema }),
  z.object({ scope: z.literal('fields'), farmId: idSchema, fieldIds: fieldIdsSchema }),
]);

/** `fields` are those in the chosen scope; `replacedCount` of them follow another template now. */
export function useApplyForm({ template, defaultFarmId, onSaved }) {
  const { t } = useTranslation('calendar');
  const store = useRecordStore();
  const form = useDraftForm({
    schema: applySchema,
    defaultValues: { scope: 'farm', farmId: defaultFarmId, plotId: null, fieldIds: [] },
    onSubmit: () => store.save(buildTemplateAssignment(template.id, fields, plans)),
    getSuccessMessage: () => t('apply.done', { count: fields.length }),
    onSaved() {
      onSaved();
      router.push(fields.length === 1 ? `/fields/${fields[0].id}/calendar` : `/farms/${farmId}/week`);
    },
  });

  const { scope, farmId, plotId, fieldIds } = useWatch({ control: form.control });
  const fields = useRecords('field', { farm: { farmId }, plot: { plotId }, fields: { id: fieldIds } }[scope]);
  const plans = useRecords('fieldPlan', { fieldId: fields.map(({ id }) => id) });
  const replacedCount = plans.filter(({ templateId }) => templateId && templateId !== template.id).length;
  return { form, scope, farmId, fields, replacedCount };
}
