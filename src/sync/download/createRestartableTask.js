/**
 * Returns `restartTask()`, which aborts the previous run of `task(signal)` and starts another. Its
 * promise resolves when the latest run ends. Nothing starts once `parentSignal` has aborted.
 */
export function createRestartableTask(task, parentSignal) {
  let controller = null;
  let latestRun = Promise.resolve();

  parentSignal.addEventListener("abort", () => controller?.abort());

  return async function restartTask() {
    if (parentSignal.aborted) return;
    controller?.abort();
    controller = new AbortController();
    latestRun = task(controller.signal);

    let awaitedRun = null;
    while (awaitedRun !== latestRun) {
      awaitedRun = latestRun;
      await awaitedRun;
    }
  };
}
