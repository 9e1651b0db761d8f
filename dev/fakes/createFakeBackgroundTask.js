/** The task runs only when `runTask` is called. */
export function createFakeBackgroundTask() {
  let runDefinedTask = null;
  let isScheduled = false;

  return {
    defineTask(runTask) {
      runDefinedTask = runTask;
    },
    async scheduleTask() {
      isScheduled = true;
    },
    isScheduled: () => isScheduled,
    runTask: () => runDefinedTask(),
  };
}
