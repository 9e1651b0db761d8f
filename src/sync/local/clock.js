// Every response measures the offset and the sync time. These thresholds keep an idle poll from writing.
const CLOCK_OFFSET_TOLERANCE_MS = 3_000;
const SYNC_TIME_RESOLUTION_MS = 30_000;

export async function saveClockOffset(localStore, clockOffsetMs) {
  const driftMs = Math.abs(clockOffsetMs - localStore.getState().values.clockOffsetMs);
  if (driftMs < CLOCK_OFFSET_TOLERANCE_MS) return;
  await localStore.runTransaction((transaction) => transaction.saveValues({ clockOffsetMs }));
}

export async function saveSyncTime(transaction) {
  const { firstSyncedAt, lastSyncedAt } = transaction.getValues();
  const timestamp = transaction.getTimestamp();
  const isRecent =
    lastSyncedAt !== null &&
    Math.abs(Date.parse(timestamp) - Date.parse(lastSyncedAt)) < SYNC_TIME_RESOLUTION_MS;
  if (firstSyncedAt === null) await transaction.saveValues({ firstSyncedAt: timestamp });
  if (!isRecent) await transaction.saveValues({ lastSyncedAt: timestamp });
}
