import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Runtime } from '@/store/createRuntime';

import type { ServerPush } from './serverPush';

const TASK_NAME = 'collect-results';
/** The shortest interval that Android allows. Both systems may wait far longer. */
const INTERVAL_MINUTES = 15;

/** Call it from the entry file: a headless start runs that and mounts no screen. */
export function collectInBackground(runtime: Runtime, push: ServerPush): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runtime.ready;
      // The process may be days old, and alerts allowed since then in the system settings.
      await runtime.alerts.permission.refresh();
      await runtime.catchUp();
      await push.collect();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  // Where background work is switched off, alerts come when the app is next opened.
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(() => {});
}
