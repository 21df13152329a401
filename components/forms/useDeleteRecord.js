import { deleteRecord } from '@zafral/domain/mutations/changes.js';
import { useErrorMessage } from '../../services/i18n/index.js';
import { useRecordStore } from '../../services/records/hooks.js';
import { useConfirm, useToast } from '../ui/index.js';

/**
 * Returns a function that asks for confirmation (with the options of `useConfirm`), deletes the record and reports the
 * outcome in a toast. It resolves to whether the record was deleted. `onInUse`, where given, takes the place of the toast
 * when other records prevent the deletion.
 */
export function useDeleteRecord() {
  const store = useRecordStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return async function confirmDeletion(typeName, id, { successMessage, onInUse, ...confirmOptions }) {
    if (!(await confirm({ isDestructive: true, ...confirmOptions }))) return false;
    try {
      await store.save([deleteRecord(typeName, id)]);
    } catch (error) {
      if (error.code === 'record_in_use' && onInUse) await onInUse();
      else showToast(getErrorMessage(error), { tone: 'danger' });
      return false;
    }
    showToast(successMessage);
    return true;
  };
}
