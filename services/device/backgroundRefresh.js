import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

const TASK_NAME = 'refresh';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundRefresh = {
  /** Lets the system run `task` while the app is closed. Call it while the bundle loads. */
  register(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    return registerTaskAsync(TASK_NAME, {minimumInterval: MINIMUM_INTERVAL_MINUTES});
  },
};
