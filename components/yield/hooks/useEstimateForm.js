import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { checkWorkDate } from '@zafral/domain/tasks/progress.js';
import { estimateFormSchema, listSamples } from '@zafral/domain/yield/estimateForm.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useDeleteRecord, useDraftForm } from '../../forms/index.js';

export const EMPTY_SAMPLE = { stalksPerM: null, stalkWeightKg: null };

/** Edits `estimate`, or creates one for `field` when that is null. */
export function useEstimateForm({ field, estimate, today, onDone }) {
  const { t } = useTranslation('yield');
  const { formatTonnes } = useFormat();
  const store = useRecordStore();
  const confirmDeletion = useDeleteRecord();

  const form = useDraftForm({
    draftKey: `yieldEstimate:${estimate?.id ?? `new:${field.id}`}`,
    schema: estimateFormSchema,
    record: estimate,
    defaultValues: { date: estimate?.date ?? today, samples: estimate ? listSamples(estimate) : [EMPTY_SAMPLE] },
    onSubmit(values, { openedRecord }) {
      checkWorkDate(values.date, today, 'date');
      return store.save([
        estimate
          ? updateRecord('yieldEstimate', openedRecord, values)
          : createRecord('yieldEstimate', { ...values, fieldId: field.id }),
      ]);
    },
    getSuccessMessage: ([{ tonnes }]) => t('saved', { tonnes: formatTonnes(tonnes) }),
    onSaved: onDone,
  });

  async function deleteEstimate() {
    const isDeleted = await confirmDeletion('yieldEstimate', estimate.id, {
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      successMessage: t('deleted'),
    });
    if (!isDeleted) return;
    onDone();
    await form.discardDraft();
  }

  return { form, deleteEstimate };
}
