import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "upload-outbox";
// The shortest interval that Android accepts. Both systems may run the task much later.
const MIN_INTERVAL_MINUTES = 15;

const backgroundTask = {
  /**
   * `runTask` resolves with whether it succeeded. Call this while the entry module loads, because
   * Android starts the task without mounting a component.
   */
  defineTask(runTask) {
    defineTask(TASK_NAME, async () =>
      (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
  },

  scheduleTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
};

export default backgroundTask;
