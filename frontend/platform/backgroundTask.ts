import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const NAME = 'send-sheets';
/** The shortest that either system allows. iOS often waits much longer. */
const EVERY_MINUTES = 15;

/** Must be called as the bundle loads, since the system may start the app for this task alone. */
export function defineBackgroundTask(task: () => Promise<boolean>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(NAME, async () => ((await task()) ? Success : Failed));
}

export const scheduleBackgroundTask = (): Promise<void> =>
  BackgroundTask.registerTaskAsync(NAME, { minimumInterval: EVERY_MINUTES });
