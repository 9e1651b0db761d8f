import { deleteDataKey } from "~/storage/dataKey";

import { getDatabaseName } from "./getDatabaseName";

/** Deletes the closed database of `userId` and its key, unsent items included. */
export async function eraseUserData({ adapters, userId }) {
  // The key is deleted last, so that an interruption cannot leave a database without its key.
  await adapters.database.remove(getDatabaseName(userId));
  await deleteDataKey({ keyStore: adapters.keyStore, userId });
}
