import { updateRecord } from '@zafral/domain/mutations/changes.js';
import { useTranslation } from 'react-i18next';
import { useSaveAction } from '../../forms/index.js';
import { useConfirm } from '../../ui/index.js';

/** Returns a function that asks for confirmation, cancels `tasks` in one save and resolves to whether it did. */
export function useCancelTasks() {
  const { t } = useTranslation('tasks');
  const confirm = useConfirm();
  const saveChanges = useSaveAction();

  return async function cancelTasks(tasks) {
    const count = tasks.length;
    const isConfirmed = await confirm({
      title: t('cancel.title', { count }),
      message: t('cancel.message', { count }),
      confirmLabel: t('cancel.action', { count }),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const changes = tasks.map((task) => updateRecord('task', task, { status: 'cancelled' }));
    return saveChanges(changes, t('cancel.saved', { count }));
  };
}
