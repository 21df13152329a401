import { useState } from 'react';
import { useErrorMessage } from '../../../services/i18n/index.js';
import { useToast } from '../../ui/index.js';

/** Returns the `loading` and `onPress` props of a Button that runs `shareContent`. A failure is shown in a toast. */
export function useShareAction(shareContent) {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction() {
    setIsRunning(true);
    try {
      await shareContent();
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'danger' });
    } finally {
      setIsRunning(false);
    }
  }

  return { loading: isRunning, onPress: runAction };
}
