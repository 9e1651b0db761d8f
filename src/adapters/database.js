import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const database = {
  open: (name) => openDatabaseAsync(name),
  /** Rejects if the database `name` is open or does not exist. */
  remove: (name) => deleteDatabaseAsync(name),
};

export default database;
