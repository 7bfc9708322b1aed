import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundTasks } from "../services/backgroundTasks";

const MINIMUM_INTERVAL_MINUTES = 30;

export const expoBackgroundTasks: BackgroundTasks = {
  defineTask: (taskName, runTask) =>
    defineTask(taskName, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  setTaskRegistered: (taskName, isRegistered) =>
    isRegistered
      ? registerTaskAsync(taskName, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(taskName),
};
