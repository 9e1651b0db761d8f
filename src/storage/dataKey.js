import { fromByteArray, toByteArray } from "base64-js";
import nacl from "tweetnacl";

/** Resolves with null only if `keyStore` has no key for `userId`; a key store failure rejects. */
export async function loadDataKey({ keyStore, userId }) {
  const encodedKey = await keyStore.getItem(getItemName(userId));
  return encodedKey === null ? null : toByteArray(encodedKey);
}

export async function createDataKey({ keyStore, random, userId }) {
  const key = random.getBytes(nacl.secretbox.keyLength);
  await keyStore.setItem(getItemName(userId), fromByteArray(key));
  return key;
}

export function deleteDataKey({ keyStore, userId }) {
  return keyStore.deleteItem(getItemName(userId));
}

function getItemName(userId) {
  return `dataKey.${userId}`;
}
