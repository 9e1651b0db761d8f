import { createSerialQueue } from "./createSerialQueue";
import { countOutboxItems, createOutboxRepository } from "./outboxRepository";
import { createRecordRepository, encryptRecords } from "./recordRepository";
import { runInTransaction } from "./runInTransaction";
import { createValueRepository } from "./valueRepository";

/**
 * Gives tasks access to the repositories one at a time, because overlapping transactions on one
 * connection would roll each other back. A task must therefore not await another task.
 */
export function createUserDatabase({ connection, cipher }) {
  const enqueueTask = createSerialQueue();
  const repositories = {
    outbox: createOutboxRepository({ connection, cipher }),
    records: createRecordRepository({ connection, cipher }),
    values: createValueRepository({ connection, cipher }),
  };
  let isClosed = false;

  async function runExclusively(task) {
    if (isClosed) throw new Error("The user database is closed.");
    return enqueueTask(task);
  }

  async function deleteSyncedData() {
    await repositories.values.deleteValues();
    await repositories.records.markAllRecordsRemoved();
    await repositories.records.deleteRemovedRecords();
  }

  async function closeConnection({ erase }) {
    try {
      if (erase) await runInTransaction(connection, deleteSyncedData);
      return { unsentCount: await countOutboxItems(connection) };
    } finally {
      await connection.closeAsync();
    }
  }

  return {
    cipher,
    encryptRecords: (records) => encryptRecords(cipher, records),

    hasCorruptRecords: repositories.records.hasCorruptRecords,
    runQuery: (task) => runExclusively(() => task(repositories)),

    /** `onCommit` receives the result of `task` before any later task starts. */
    runTransaction: (task, onCommit) =>
      runExclusively(async () => onCommit(await runInTransaction(connection, () => task(repositories)))),

    /** Finishes the queued tasks and rejects later ones. `erase` deletes everything that is synced. */
    close({ erase }) {
      isClosed = true;
      return enqueueTask(() => closeConnection({ erase }));
    },
  };
}
