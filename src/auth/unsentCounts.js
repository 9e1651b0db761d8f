// Each signed-out user with outbox items has an empty file named `<userId>.<count>`. The key store is unsuitable:
// on iOS it outlives an uninstall, which deletes the items.
const DIRECTORY = "unsent";
const NAME_SEPARATOR = ".";

export async function saveUnsentCount(files, { userId, unsentCount }) {
  const prefix = userId + NAME_SEPARATOR;
  for (const name of await files.listFileNames(DIRECTORY)) {
    if (name.startsWith(prefix)) await files.deleteFile(`${DIRECTORY}/${name}`);
  }
  if (unsentCount > 0) await files.writeFile(`${DIRECTORY}/${prefix}${unsentCount}`, new Uint8Array());
}

/** Resolves with the number of outbox items that all users left when their last session ended. */
export async function loadUnsentTotal(files) {
  const names = await files.listFileNames(DIRECTORY);
  return names.reduce((total, name) => total + Number(name.split(NAME_SEPARATOR)[1]), 0);
}
