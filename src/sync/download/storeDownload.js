import { saveSyncTime } from "../local/clock";

/**
 * Runs `task` in a transaction and resolves with true. Resolves with false instead if `signal` aborted,
 * if `isInOrder()` is false, or if an upload invalidated the response after its request, which began
 * at `invalidationCount`.
 */
export async function storeDownload({ localStore, signal, invalidationCount, isInOrder = () => true }, task) {
  let isCurrent = false;
  await localStore.runTransaction(async (transaction) => {
    isCurrent =
      !signal.aborted && localStore.getState().invalidationCount === invalidationCount && isInOrder();
    if (!isCurrent) return;
    await task(transaction);
    await saveSyncTime(transaction);
  });
  return isCurrent;
}
