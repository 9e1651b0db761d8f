import { fromByteArray, toByteArray } from "base64-js";

const BLOB_PREFIX = "blob;base64,";

/**
 * Wraps a database adapter so that SQLite stores each blob as text. expo-sqlite's web worker returns a blob
 * as a view of WebAssembly memory that the next row overwrites, which corrupts results of several rows.
 */
export function encodeBlobsAsText(database) {
  return { ...database, open: async (name) => wrapConnection(await database.open(name)) };
}

function wrapConnection(connection) {
  return {
    execAsync: (sql) => connection.execAsync(sql),
    closeAsync: () => connection.closeAsync(),
    runAsync: (sql, ...parameters) => connection.runAsync(sql, encodeParameters(parameters)),
    async getAllAsync(sql, ...parameters) {
      const rows = await connection.getAllAsync(sql, encodeParameters(parameters));
      return rows.map(decodeRow);
    },
    async getFirstAsync(sql, ...parameters) {
      const row = await connection.getFirstAsync(sql, encodeParameters(parameters));
      return row && decodeRow(row);
    },
  };
}

/** `parameters` holds positional values, or one array of them. */
function encodeParameters(parameters) {
  return parameters
    .flat()
    .map((value) => (value instanceof Uint8Array ? BLOB_PREFIX + fromByteArray(value) : value));
}

function decodeRow(row) {
  return Object.fromEntries(Object.entries(row).map(([column, value]) => [column, decodeValue(value)]));
}

function decodeValue(value) {
  const isBlob = typeof value === "string" && value.startsWith(BLOB_PREFIX);
  return isBlob ? toByteArray(value.slice(BLOB_PREFIX.length)) : value;
}
