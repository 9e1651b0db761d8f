const ITEM_NAME = "passcodeMissing";

/**
 * Anyone who holds a phone without a passcode can set one. Once the passcode was found missing, a new
 * one is therefore "untrusted" until the app has seen it while unlocked.
 *
 * @returns {Promise<"trusted" | "untrusted" | "missing">}
 */
export async function checkPasscodeTrust({ deviceAuthentication, keyStore }, { isLocked }) {
  if (!(await deviceAuthentication.hasPasscode())) {
    await keyStore.setItem(ITEM_NAME, "true");
    return "missing";
  }
  if ((await keyStore.getItem(ITEM_NAME)) === null) return "trusted";
  if (isLocked) return "untrusted";

  await keyStore.deleteItem(ITEM_NAME);
  return "trusted";
}
