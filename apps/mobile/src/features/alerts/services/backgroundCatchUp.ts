import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { restoreSession } from '@/lib/tokens';
import { eventsService } from './alerts.service';
import { announce } from './announce';

const TASK_NAME = 'catch-up-alerts';
/** The shortest that the systems allow. They decide when it really runs. */
const INTERVAL_MINUTES = 15;

// At the top level, because the system may start the app for this alone, without any screen.
TaskManager.defineTask(TASK_NAME, async () => {
  try {
    await restoreSession();
    await announce(await eventsService.list(), 'history');
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

export const backgroundCatchUp = {
  start: () => BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  stop: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
