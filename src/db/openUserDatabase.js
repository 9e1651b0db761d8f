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

const CIPHERTEXT_SAMPLE_QUERY = `
  SELECT ciphertext FROM named_values
  UNION ALL SELECT ciphertext FROM outbox
  UNION ALL SELECT ciphertext FROM records
  LIMIT 20`;

/** Opens and migrates the database of `userId`. A failure closes it and deletes nothing. */
export async function openUserDatabase({ adapters, userId }) {
  const connection = await adapters.database.open(getDatabaseName(userId));
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await runInTransaction(connection, () => applyMigrations(connection));
    return createUserDatabase({ connection, cipher: await loadCipher({ adapters, connection, userId }) });
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

/** Creates a data key only for an empty database. A wrong key rejects, because every row would seem corrupt. */
async function loadCipher({ adapters: { keyStore, random }, connection, userId }) {
  const storedKey = await loadDataKey({ keyStore, userId });
  const rows = await connection.getAllAsync(CIPHERTEXT_SAMPLE_QUERY);
  if (storedKey === null && rows.length > 0) {
    throw new DataKeyLostError({ unsentCount: await countOutboxItems(connection) });
  }

  const key = storedKey ?? (await createDataKey({ keyStore, random, userId }));
  const cipher = createCipher({ key, random });
  if (rows.length > 0 && rows.every(({ ciphertext }) => cipher.decryptBytes(ciphertext) === null)) {
    throw new Error(`The data key decrypts none of ${rows.length} sampled rows.`);
  }
  return cipher;
}
