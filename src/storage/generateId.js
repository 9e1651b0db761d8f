// eslint-disable-next-line no-restricted-imports -- The package is plain JavaScript and runs in Node.
import uuid from "react-native-uuid";

const UUID_BYTE_COUNT = 16;

/** Returns a version 4 UUID. Without `random`, react-native-uuid would use Math.random. */
export function generateId(random) {
  return uuid.v4({ random: random.getBytes(UUID_BYTE_COUNT) });
}
