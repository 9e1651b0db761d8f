/**
 * Converts an Expo permission response.
 * @returns {"undetermined" | "granted" | "denied" | "blocked"}
 */
export function getPermissionState({ status, canAskAgain }) {
  return status === "denied" && !canAskAgain ? "blocked" : status;
}
