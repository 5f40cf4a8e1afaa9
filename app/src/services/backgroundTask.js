import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { ports } from './ports';

const TASK = 'refresh-fasting';
// On Android each run is another chance to redraw the widget in a window's last hour.
const EVERY_MINUTES = 30;

/** Has the system run `work` now and then with the app closed. Call it as the bundle loads. */
export function repeatInBackground(work) {
  defineTask(TASK, async () => {
    await work();
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch((error) =>
    ports.crashReports.report(error),
  );
}
