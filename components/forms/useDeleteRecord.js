import { deleteRecord } from '@zafral/domain/mutations/changes.js';
import { useRecordStore } from '../../services/records/hooks.js';
import { useConfirm, useErrorToast, useToast } from '../ui/index.js';

/**
 * Returns a function that asks for confirmation (with the options of `useConfirm`), deletes the record and reports the
 * outcome in a toast. It resolves to whether the record was deleted. `onInUse`, where given, takes the place of the toast
 * when other records prevent the deletion.
 */
export function useDeleteRecord() {
  const store = useRecordStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return async function confirmDeletion(typeName, id, { successMessage, onInUse, ...confirmOptions }) {
    if (!(await confirm({ isDestructive: true, ...confirmOptions }))) return false;
    try {
      await store.save([deleteRecord(typeName, id)]);
    } catch (error) {
      if (error.code === 'record_in_use' && onInUse) await onInUse();
      else showErrorToast(error);
      return false;
    }
    showToast(successMessage);
    return true;
  };
}
