import { updateRecord } from '@zafral/domain/mutations/changes.js';
import { roundTo } from '@zafral/domain/numbers.js';
import { checkWorkDate, progressFormSchema, proposeProgress } from '@zafral/domain/tasks/progress.js';
import { addProgress, listTaskChanges } from '@zafral/domain/tasks/taskAggregate.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecords, useRecordStore } from '../../../services/records/hooks.js';
import { SUBMIT_CANCELLED, useDeleteRecord, useDraftForm } from '../../forms/index.js';
import { goBack } from '../../ui/index.js';
import { useTaskCompletion } from './useTaskCompletion.js';

/** The task's done area with the typed entry added to `otherEntriesHa`. */
function useResultingArea(form, otherEntriesHa) {
  const ha = useWatch({ control: form.control, name: 'ha' });
  return roundTo(otherEntriesHa + (typeof ha === 'number' ? ha : 0));
}

export function useNewProgressForm({ saved, field, today }) {
  const { t } = useTranslation('tasks');
  const store = useRecordStore();
  const { requestCompletion, closeRequest } = useTaskCompletion();
  const { task } = saved;
  // The task as it was before the save, so that the leaving screen does not count the new entry twice.
  const [submittedTask, setSubmittedTask] = useState(null);
  const crewSize = useRecords('worker', { crewId: task.crewId, active: true }).length;

  const form = useDraftForm({
    draftKey: `progressEntry:new:${task.id}`,
    schema: progressFormSchema,
    defaultValues: proposeProgress(task, { today, crewSize }),
    async onSubmit(values, { intent }) {
      checkWorkDate(values.date, today, 'date');
      const progressed = addProgress(saved, values);
      const aggregate = intent === 'complete' ? await requestCompletion(progressed, field) : progressed;
      if (!aggregate) return SUBMIT_CANCELLED;
      setSubmittedTask(task);
      return store.save(listTaskChanges(saved, aggregate));
    },
    getSuccessMessage: (_records, { intent }) => t(intent === 'complete' ? 'close.saved' : 'progress.saved'),
    onSaved: () => goBack(`/tasks/${task.id}`),
  });
  const shownTask = submittedTask && !form.formError ? submittedTask : task;
  return { form, task: shownTask, doneHa: useResultingArea(form, shownTask.doneHa), closeRequest };
}

export function useEditProgressForm({ entry, task, today }) {
  const { t } = useTranslation('tasks');
  const store = useRecordStore();
  const confirmDeletion = useDeleteRecord();
  const { date, ha, workers, note, taskId } = entry;

  const form = useDraftForm({
    draftKey: `progressEntry:${entry.id}`,
    schema: progressFormSchema,
    defaultValues: { date, ha, workers: workers || null, note },
    record: entry,
    onSubmit(values, { openedRecord }) {
      checkWorkDate(values.date, today, 'date');
      return store.save([updateRecord('progressEntry', openedRecord, values)]);
    },
    getSuccessMessage: () => t('progress.saved'),
    onSaved: () => goBack(`/tasks/${taskId}`),
  });

  async function deleteEntry() {
    const isDeleted = await confirmDeletion('progressEntry', entry.id, {
      title: t('progress.deleteTitle'),
      message: t('progress.deleteMessage', { ha }),
      successMessage: t('progress.deleted'),
    });
    if (!isDeleted) return;
    goBack(`/tasks/${taskId}`);
    await form.discardDraft();
  }

  return { form, doneHa: useResultingArea(form, task.doneHa - ha), deleteEntry };
}
