import { updateRecord } from '@zafral/domain/mutations/changes.js';
import { listTaskChanges } from '@zafral/domain/tasks/taskAggregate.js';
import { hasTaskHistory, isAreaComplete, isTaskOpen } from '@zafral/domain/tasks/taskStatus.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDeleteRecord, useSaveAction } from '../../forms/index.js';
import { goBack } from '../../ui/index.js';
import { useCancelTasks } from './useCancelTasks.js';
import { useTaskCompletion } from './useTaskCompletion.js';

/** The actions that the task's state allows: `footerActions`, the main one first, and `menuActions`. */
export function useTaskActions(saved, field, backHref) {
  const { t } = useTranslation('tasks');
  const saveChanges = useSaveAction();
  const cancelTasks = useCancelTasks();
  const confirmDeletion = useDeleteRecord();
  const { requestCompletion, closeRequest } = useTaskCompletion();
  const { task } = saved;

  const setStatus = (status, message) => saveChanges([updateRecord('task', task, { status })], message);

  async function finishTask() {
    const completed = await requestCompletion(saved, field);
    if (completed) await saveChanges(listTaskChanges(saved, completed), t('close.saved'));
  }

  async function deleteTask() {
    const options = { title: t('delete.title'), message: t('delete.message'), successMessage: t('delete.saved') };
    if (await confirmDeletion('task', task.id, options)) goBack(backHref);
  }

  function listFooterActions() {
    if (!isTaskOpen(task)) {
      const onPress = () => setStatus('planned', t('detail.reopened'));
      return [{ label: t('detail.reopen'), icon: 'restore', variant: 'secondary', onPress }];
    }
    const progressAction = {
      label: t('progress.add'),
      icon: 'plus',
      onPress: () => router.push(`/tasks/${task.id}/progress`),
    };
    if (isAreaComplete(task))
      return [{ label: t('detail.markDone'), icon: 'check', onPress: finishTask }, progressAction];
    if (task.doneHa > 0) return [progressAction, { label: t('close.action'), icon: 'check', onPress: finishTask }];
    if (task.status === 'in_progress') return [progressAction];
    return [
      progressAction,
      { label: t('detail.start'), icon: 'play', onPress: () => setStatus('in_progress', t('detail.started')) },
    ];
  }

  const menuActions = [
    isTaskOpen(task) && {
      label: t('cancel.action', { count: 1 }),
      icon: 'cancel',
      tone: 'warning',
      onPress: () => cancelTasks([task]),
    },
    !hasTaskHistory(task) && {
      label: t('delete.action'),
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: deleteTask,
    },
  ];
  return { footerActions: listFooterActions(), menuActions, closeRequest };
}
