import { deleteRecord } from '@zafral/domain/mutations/changes.js';
import { useErrorMessage } from '../../services/i18n/index.js';
import { useRecordStore } from '../../services/records/hooks.js';
import { useConfirm, useToast } from '../ui/index.js';

/**
 * Returns a function that asks for confirmation (with the options of `useConfirm`), deletes the record and reports the
 * outcome in a toast. It resolves to whether the record was deleted.
 */
export function useDeleteRecord() {
  const store = useRecordStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return async function confirmDeletion(typeName, id, { successMessage, ...confirmOptions }) {
    if (!(await confirm({ isDestructive: true, ...confirmOptions }))) return false;
    try {
      await store.save([deleteRecord(typeName, id)]);
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'danger' });
      return false;
    }
    showToast(successMessage);
    return true;
  };
}
