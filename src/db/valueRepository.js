// Without this row, a corrupt outbox item that a sign-out leaves alone would look like a wrong data key.
const KEY_CHECK_NAME = "keyCheck";

/** Small named values: the directory, feed cursors and settings. */
export function createValueRepository({ connection, cipher }) {
  const saveValue = (name, value) =>
    connection.runAsync("REPLACE INTO named_values (name, ciphertext) VALUES (?, ?)", [
      name,
      cipher.encryptJson(value),
    ]);

  return {
    saveValue,

    /** The value of a corrupt row is undefined. */
    async getValues() {
      const rows = await connection.getAllAsync("SELECT name, ciphertext FROM named_values WHERE name != ?", [
        KEY_CHECK_NAME,
      ]);
      return Object.fromEntries(rows.map((row) => [row.name, cipher.decryptJson(row.ciphertext)]));
    },

    async deleteValues() {
      await connection.runAsync("DELETE FROM named_values");
      await saveValue(KEY_CHECK_NAME, true);
    },
  };
}
