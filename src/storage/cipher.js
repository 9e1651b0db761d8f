import { fromByteArray } from "base64-js";
import nacl from "tweetnacl";

const { nonceLength: NONCE_LENGTH } = nacl.secretbox;
const DIGEST_LENGTH = 32;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** Returns the secretbox operations for `key`. A ciphertext is its nonce followed by the box. */
export function createCipher({ key, random }) {
  const lookupKey = computeKeyedDigest(key, "lookup");

  return {
    encryptJson(value) {
      const nonce = random.getBytes(NONCE_LENGTH);
      return concatBytes(nonce, nacl.secretbox(encoder.encode(JSON.stringify(value)), nonce, key));
    },

    decryptJson(bytes) {
      const nonce = bytes.subarray(0, NONCE_LENGTH);
      const plaintext = nacl.secretbox.open(bytes.subarray(NONCE_LENGTH), nonce, key);
      if (plaintext === null) {
        throw new Error(`Ciphertext of ${bytes.length} bytes failed authentication.`);
      }
      return JSON.parse(decoder.decode(plaintext));
    },

    /** Returns a digest for equality lookups that cannot be computed without `key`. */
    hashText(text) {
      return fromByteArray(computeKeyedDigest(lookupKey, text));
    },
  };
}

// Truncating SHA-512 prevents length extension, so a fixed-length key prefix is sufficient.
function computeKeyedDigest(key, text) {
  return nacl.hash(concatBytes(key, encoder.encode(text))).subarray(0, DIGEST_LENGTH);
}

function concatBytes(prefix, suffix) {
  const bytes = new Uint8Array(prefix.length + suffix.length);
  bytes.set(prefix);
  bytes.set(suffix, prefix.length);
  return bytes;
}
