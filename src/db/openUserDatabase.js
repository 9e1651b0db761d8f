import { createCipher } from "~/storage/cipher";
import { createDataKey, loadDataKey } from "~/storage/dataKey";

import { createUserDatabase } from "./createUserDatabase";
import { DataKeyLostError } from "./errors";
import { getDatabaseName } from "./getDatabaseName";
import { applyMigrations } from "./migrations";
import { countOutboxItems } from "./outboxRepository";
import { runInTransaction } from "./runInTransaction";

// synchronous = FULL makes a confirmed save survive power loss. secure_delete overwrites erased
// rows, which matters because sign-out retains the data key while items are unsent.
const CONNECTION_PRAGMAS = "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;";

/** Opens and migrates the database of `userId`. A failure closes it and deletes nothing. */
export async function openUserDatabase({ adapters, userId }) {
  const connection = await adapters.database.open(getDatabaseName(userId));
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await runInTransaction(connection, () => applyMigrations(connection));
    const key = await loadOrCreateDataKey({ adapters, connection, userId });
    return createUserDatabase({ connection, cipher: createCipher({ key, random: adapters.random }) });
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

async function loadOrCreateDataKey({ adapters: { keyStore, random }, connection, userId }) {
  const key = await loadDataKey({ keyStore, userId });
  if (key !== null) return key;

  const encryptedRow = await connection.getFirstAsync(
    "SELECT 1 FROM outbox UNION ALL SELECT 1 FROM records UNION ALL SELECT 1 FROM named_values LIMIT 1",
  );
  if (encryptedRow !== null) throw new DataKeyLostError({ unsentCount: await countOutboxItems(connection) });
  return createDataKey({ keyStore, random, userId });
}
