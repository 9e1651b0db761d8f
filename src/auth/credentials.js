import { jwtDecode } from "jwt-decode";

/**
 * @typedef {object} Credentials
 * @property {string} userId
 * @property {string} accessToken
 * @property {string} refreshToken
 * @property {number} refreshAt Time on the device's clock at which to replace `accessToken`.
 * @property {boolean} [isErasurePending] The session has ended, and its synced data is not yet erased.
 */

// A single item is written atomically, so one user's id is never paired with another's tokens.
// It takes under half of the 2,048 bytes that expo-secure-store supports on every platform.
const ITEM_NAME = "credentials";
const REFRESH_MARGIN_MS = 30_000;

/**
 * Adds `refreshAt` to newly issued `tokens`. It is derived from the access token's lifetime,
 * because a device clock that runs ahead would find every `exp` in the past.
 */
export function addRefreshTime(tokens) {
  const { exp, iat } = jwtDecode(tokens.accessToken);
  return { ...tokens, refreshAt: Date.now() + (exp - iat) * 1000 - REFRESH_MARGIN_MS };
}

/** @returns {Promise<Credentials | null>} */
export async function loadCredentials(keyStore) {
  const json = await keyStore.getItem(ITEM_NAME);
  return json === null ? null : JSON.parse(json);
}

export function saveCredentials(keyStore, credentials) {
  return keyStore.setItem(ITEM_NAME, JSON.stringify(credentials));
}

export function deleteCredentials(keyStore) {
  return keyStore.deleteItem(ITEM_NAME);
}
