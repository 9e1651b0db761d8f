// The restrictions of expo-secure-store.
const KEY_PATTERN = /^[\w.-]+$/;
const MAX_VALUE_BYTES = 2048;

export function createFakeKeyStore() {
  const values = new Map();

  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (!KEY_PATTERN.test(key)) throw new Error(`Key ${key} does not match ${KEY_PATTERN}.`);
      if (new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
        throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes.`);
      }
      values.set(key, value);
    },
    async deleteItem(key) {
      values.delete(key);
    },
    getKeys: () => [...values.keys()],
  };
}
