/** Commits the statements of `task`, or rolls them back if it rejects. */
export async function runInTransaction(connection, task) {
  await connection.execAsync("BEGIN");
  try {
    const result = await task();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK then fails.
    await Promise.allSettled([connection.execAsync("ROLLBACK")]);
    throw error;
  }
}
