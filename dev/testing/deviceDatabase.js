import { getDatabaseName } from "~/db/getDatabaseName";

/** Runs `sql` on the device's database through a second handle, and resolves with the rows. */
export async function runSql({ adapters, session }, sql, parameters = []) {
  const connection = await adapters.database.open(getDatabaseName(session.userId));
  const rows = await connection.getAllAsync(sql, parameters);
  await connection.closeAsync();
  return rows;
}

/** Overwrites the ciphertext of the rows of `table` that have `columnValues`. Rejects if there is none. */
export async function corruptRows(device, table, columnValues = {}) {
  const condition = ["TRUE", ...Object.keys(columnValues).map((column) => `${column} = ?`)].join(" AND ");
  const sql = `UPDATE ${table} SET ciphertext = zeroblob(64) WHERE ${condition} RETURNING rowid`;
  const rows = await runSql(device, sql, Object.values(columnValues));
  if (rows.length === 0) throw new Error(`No row of ${table} matches ${JSON.stringify(columnValues)}.`);
}
