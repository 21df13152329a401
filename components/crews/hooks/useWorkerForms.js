import { newWorkersSchema } from '@zafral/domain/crews/workers.js';
import { createRecord, pickWritableValues, updateRecord } from '@zafral/domain/mutations/changes.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useDeleteRecord, useDraftForm } from '../../forms/index.js';

export function useNewWorkersForm({ crewId, onClose }) {
  const { t } = useTranslation('resources');
  const store = useRecordStore();
  return useDraftForm({
    draftKey: `worker:new:${crewId}`,
    schema: newWorkersSchema,
    defaultValues: { names: '' },
    onSubmit: ({ names }) => store.save(names.map((name) => createRecord('worker', { crewId, name }))),
    getSuccessMessage: (workers) => t('worker.added', { count: workers.length }),
    onSaved: onClose,
  });
}

export function useEditWorkerForm({ worker, onClose }) {
  const { t } = useTranslation('resources');
  const store = useRecordStore();
  const confirmDeletion = useDeleteRecord();

  const form = useDraftForm({
    draftKey: `worker:${worker.id}`,
    schema: RECORD_TYPES.worker.schema,
    record: worker,
    defaultValues: pickWritableValues('worker', worker),
    onSubmit: (values, { openedRecord }) => store.save([updateRecord('worker', openedRecord, values)]),
    getSuccessMessage: () => t('worker.saved'),
    onSaved: onClose,
  });

  async function requestDeletion() {
    // iOS presents one modal at a time, so the sheet closes before the confirmation opens.
    onClose();
    const isDeleted = await confirmDeletion('worker', worker.id, {
      title: t('catalog.deleteTitle', { name: worker.name }),
      message: t('worker.deleteMessage'),
      successMessage: t('worker.deleted'),
    });
    if (isDeleted) await form.discardDraft();
  }

  return { form, requestDeletion };
}
