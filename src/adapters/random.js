import { getRandomValues } from "expo-crypto";

const random = {
  // expo-crypto's getRandomBytes can fall back to Math.random in a development build.
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};

export default random;
