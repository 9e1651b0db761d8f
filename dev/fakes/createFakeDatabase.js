import initSqlJs from "sql.js";

/**
 * Real SQLite, in memory, behind expo-sqlite's interface. As in expo-sqlite, the handles of one
 * name share a connection, and the data outlives them.
 */
export function createFakeDatabase() {
  const files = new Map();
  let writeError = null;

  function getFile(name) {
    if (!files.has(name)) throw new Error(`Database ${name} does not exist.`);
    return files.get(name);
  }

  return {
    async open(name) {
      const { Database } = await initSqlJs();
      if (!files.has(name)) files.set(name, { connection: new Database(), handles: new Set() });
      return openHandle(getFile(name), () => writeError);
    },

    async remove(name) {
      const { connection, handles } = getFile(name);
      if (handles.size > 0) throw new Error(`Database ${name} is open and cannot be deleted.`);
      connection.close();
      files.delete(name);
    },

    /** Every `runAsync` rejects with `error` until it is set to null. */
    setWriteError(error) {
      writeError = error;
    },

    /** Returns the file's bytes. Throws while a write transaction is open. */
    exportFile: (name) => getFile(name).connection.export(),
    getNames: () => [...files.keys()],
  };
}

function openHandle({ connection, handles }, getWriteError) {
  function assertOpen() {
    if (!handles.has(handle)) throw new Error("The database handle is closed.");
  }

  function queryRows(sql, parameters) {
    assertOpen();
    const statement = connection.prepare(sql);
    try {
      statement.bind(normalizeParameters(parameters));
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  const handle = {
    async execAsync(sql) {
      assertOpen();
      connection.exec(sql);
    },
    async runAsync(sql, ...parameters) {
      if (getWriteError()) throw getWriteError();
      queryRows(sql, parameters);
      return queryRows("SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId", [])[0];
    },
    getAllAsync: async (sql, ...parameters) => queryRows(sql, parameters),
    getFirstAsync: async (sql, ...parameters) => queryRows(sql, parameters)[0] ?? null,
    async closeAsync() {
      assertOpen();
      handles.delete(handle);
      // Closing rolls back an unfinished transaction. The savepoint makes ROLLBACK valid without one.
      if (handles.size === 0) connection.exec("SAVEPOINT closing; ROLLBACK");
    },
  };
  handles.add(handle);
  return handle;
}

/** expo-sqlite accepts variadic values, one array, or one object of named parameters. */
function normalizeParameters(parameters) {
  const [first] = parameters;
  const isCollection = typeof first === "object" && first !== null && !ArrayBuffer.isView(first);
  const values = isCollection ? first : parameters;
  return Array.isArray(values) ? values.map((value) => value ?? null) : values;
}
