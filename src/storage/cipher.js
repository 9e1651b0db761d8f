import { fromByteArray } from "base64-js";
import nacl from "tweetnacl";

import { concatBytes } from "./concatBytes";

const { nonceLength: NONCE_LENGTH } = nacl.secretbox;
const DIGEST_LENGTH = 32;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** Returns the secretbox operations for `key`. A ciphertext is its nonce followed by the box. */
export function createCipher({ key, random }) {
  const lookupKey = computeKeyedDigest(key, "lookup");

  function encryptBytes(plaintext) {
    const nonce = random.getBytes(NONCE_LENGTH);
    return concatBytes(nonce, nacl.secretbox(plaintext, nonce, key));
  }

  /** Returns null if `bytes` fails authentication. */
  function decryptBytes(bytes) {
    // A corrupt SQLite row can hold a value of any type.
    if (!ArrayBuffer.isView(bytes) || bytes.length < NONCE_LENGTH) return null;
    return nacl.secretbox.open(bytes.subarray(NONCE_LENGTH), bytes.subarray(0, NONCE_LENGTH), key);
  }

  return {
    encryptBytes,
    decryptBytes,
    encryptJson: (value) => encryptBytes(encoder.encode(JSON.stringify(value))),

    /** Returns undefined, which JSON cannot encode, if `bytes` fails authentication or parsing. */
    decryptJson(bytes) {
      const plaintext = decryptBytes(bytes);
      return plaintext === null ? undefined : parseJson(decoder.decode(plaintext));
    },

    /** Returns a digest for equality lookups that cannot be computed without `key`. */
    hashText(text) {
      return fromByteArray(computeKeyedDigest(lookupKey, text));
    },
  };
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

// Truncating SHA-512 prevents length extension, so a fixed-length key prefix is sufficient.
function computeKeyedDigest(key, text) {
  return nacl.hash(concatBytes(key, encoder.encode(text))).subarray(0, DIGEST_LENGTH);
}
