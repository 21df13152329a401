import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'zafral-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** `runTask()` resolves to whether it succeeded. */
export const defineBackgroundTask = (runTask) =>
  defineTask(TASK_NAME, async () => ((await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));

export const backgroundTask = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
