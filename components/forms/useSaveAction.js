import { useRef } from 'react';
import { useDevice } from '../../services/device/DeviceProvider.js';
import { useRecordStore } from '../../services/records/hooks.js';
import { useErrorToast, useToast } from '../ui/index.js';

/** Returns a function that saves `changes` outside a form, reports the outcome in a toast and resolves to its success. */
export function useSaveAction() {
  const store = useRecordStore();
  const { haptics } = useDevice();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isSavingRef = useRef(false);

  return async function saveChanges(changes, successMessage, toastOptions) {
    if (isSavingRef.current) return false;
    isSavingRef.current = true;
    try {
      await store.save(changes);
    } catch (error) {
      showErrorToast(error);
      return false;
    } finally {
      isSavingRef.current = false;
    }
    haptics.confirmSave();
    showToast(successMessage, toastOptions);
    return true;
  };
}
