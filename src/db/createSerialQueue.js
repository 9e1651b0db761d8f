/** Returns `enqueueTask(task)`, which starts `task` once every earlier task has settled. */
export function createSerialQueue() {
  let tail = Promise.resolve();

  return function enqueueTask(task) {
    const result = tail.then(() => task());
    tail = Promise.allSettled([result]);
    return result;
  };
}
