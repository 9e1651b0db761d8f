import { deleteDataKey } from "~/storage/dataKey";
import { getPhotoDirectory } from "~/storage/photoFiles";

import { getDatabaseName } from "./getDatabaseName";

/** Deletes the closed database of `userId`, their photos and their key, unsent items included. */
export async function eraseUserData({ adapters, userId }) {
  // The key is deleted last, so that an interruption cannot leave a database without its key.
  await adapters.files.deleteDirectory(getPhotoDirectory(userId));
  await adapters.database.remove(getDatabaseName(userId));
  await deleteDataKey({ keyStore: adapters.keyStore, userId });
}
