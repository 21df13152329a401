import { useState } from 'react';
import { useErrorMessage } from '../../../services/i18n/index.js';
import { useConfirm, useToast } from '../../ui/index.js';

/** Returns `runAction(action, {confirmation, successMessage})`, which reports the outcome in a toast. */
export function useSyncAction() {
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action, { confirmation, successMessage } = {}) {
    if (confirmation && !(await confirm({ isDestructive: true, ...confirmation }))) return;
    setIsRunning(true);
    try {
      await action();
      if (successMessage) showToast(successMessage);
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'danger' });
    } finally {
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
