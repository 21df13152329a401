import { useAsyncAction } from '../../ui/index.js';

/** Returns the `loading` and `onPress` props of a Button that runs `shareContent`. A failure is shown in a toast. */
export function useShareAction(shareContent) {
  const { runAction, isRunning } = useAsyncAction();
  return { loading: isRunning, onPress: () => runAction(shareContent) };
}
