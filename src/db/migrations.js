// Append only: a released migration has already run on phones that hold unsent items.
// Each `ciphertext` column is encrypted JSON. No other column may hold a name, tag or clinical value.
const MIGRATIONS = [
  {
    version: 1,
    sql: `
      CREATE TABLE records (
        id TEXT PRIMARY KEY,
        incident_id TEXT NOT NULL,
        revision INTEGER NOT NULL,
        version INTEGER NOT NULL,
        tag_digest TEXT,
        is_removed INTEGER NOT NULL DEFAULT 0,
        ciphertext BLOB NOT NULL
      );
      CREATE INDEX records_by_incident ON records (incident_id);
      CREATE INDEX records_by_tag ON records (tag_digest);
      CREATE INDEX removed_records ON records (id) WHERE is_removed = 1;

      CREATE TABLE outbox (
        id TEXT PRIMARY KEY,
        sequence INTEGER NOT NULL,
        entity TEXT NOT NULL,
        op TEXT NOT NULL,
        incident_id TEXT NOT NULL,
        record_id TEXT,
        state TEXT NOT NULL,
        attempts INTEGER NOT NULL,
        last_error TEXT,
        created_at TEXT NOT NULL,
        ciphertext BLOB NOT NULL
      );
      CREATE INDEX outbox_by_record ON outbox (record_id);

      CREATE TABLE named_values (
        name TEXT PRIMARY KEY,
        ciphertext BLOB NOT NULL
      );
    `,
  },
  {
    version: 2,
    sql: "ALTER TABLE records ADD COLUMN audience_digests TEXT NOT NULL DEFAULT '[]';",
  },
];

/** Runs the migrations above the database's `user_version`. The caller provides the transaction. */
export async function applyMigrations(connection) {
  const { user_version: currentVersion } = await connection.getFirstAsync("PRAGMA user_version");
  for (const { version, sql } of MIGRATIONS.filter((migration) => migration.version > currentVersion)) {
    await connection.execAsync(`${sql} PRAGMA user_version = ${version};`);
  }
}
