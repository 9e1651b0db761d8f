/** Small named values: the directory, feed cursors and settings. */
export function createValueRepository({ connection, cipher }) {
  return {
    async getValues() {
      const rows = await connection.getAllAsync("SELECT name, ciphertext FROM named_values");
      return Object.fromEntries(rows.map((row) => [row.name, cipher.decryptJson(row.ciphertext)]));
    },

    saveValue: (name, value) =>
      connection.runAsync("REPLACE INTO named_values (name, ciphertext) VALUES (?, ?)", [
        name,
        cipher.encryptJson(value),
      ]),

    deleteValues: () => connection.runAsync("DELETE FROM named_values"),
  };
}
