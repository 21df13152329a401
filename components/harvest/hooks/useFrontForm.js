import { frontFormSchema } from '@zafral/domain/harvest/fronts.js';
import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecords, useRecordStore } from '../../../services/records/hooks.js';
import { useCandidateFields } from '../../fieldPicker/hooks/useCandidateFields.js';
import { useDraftForm } from '../../forms/index.js';

/** Edits `front`, or creates one that starts with `fieldIds`. `sharedFieldCount` of its fields are in another open front. */
export function useFrontForm({ farmId, front, fieldIds = [], draftKey, onSaved }) {
  const { t } = useTranslation('harvest');
  const store = useRecordStore();
  const openNames = useRecords('harvestFront', { farmId, status: 'open' }).map(({ name }) => name);
  const defaultName = Array.from({ length: openNames.length + 1 }, (_item, index) =>
    t('front.defaultName', { number: index + 1 }),
  ).find((name) => !openNames.includes(name));

  const form = useDraftForm({
    draftKey,
    schema: frontFormSchema,
    record: front,
    defaultValues: {
      name: front?.name ?? defaultName,
      fieldIds: front?.fieldIds ?? fieldIds,
    },
    onSubmit: (values, { openedRecord }) =>
      store.save([
        front
          ? updateRecord('harvestFront', openedRecord, values)
          : createRecord('harvestFront', { ...values, farmId }),
      ]),
    getSuccessMessage: () => t('front.saved'),
    onSaved: ([savedFront]) => onSaved(savedFront),
  });

  const fields = useCandidateFields({ farmId, fieldIds: useWatch({ control: form.control, name: 'fieldIds' }) });
  const isShared = ({ summary }) => summary.openFronts.some(({ frontId }) => frontId !== front?.id);
  const isSaving = form.isSubmitting || form.formState.isSubmitSuccessful;
  return { form, fields, sharedFieldCount: isSaving ? 0 : fields.filter(isShared).length };
}
