import { useCallback } from 'react';
import { useErrorMessage } from '../../services/i18n/index.js';
import { useToast } from './ToastProvider.js';

/** Returns `showErrorToast(error)`, which shows the translated message of `error`. */
export function useErrorToast() {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback((error) => showToast(getErrorMessage(error), { tone: 'danger' }), [getErrorMessage, showToast]);
}
