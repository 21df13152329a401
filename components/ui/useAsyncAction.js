import { useState } from 'react';
import { useConfirm } from './ConfirmProvider.js';
import { useToast } from './ToastProvider.js';
import { useErrorToast } from './useErrorToast.js';

/** Returns `runAction(action, {confirmation, successMessage})`, which reports the outcome in a toast. */
export function useAsyncAction() {
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action, { confirmation, successMessage } = {}) {
    if (confirmation && !(await confirm({ isDestructive: true, ...confirmation }))) return;
    setIsRunning(true);
    try {
      await action();
      if (successMessage) showToast(successMessage);
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
