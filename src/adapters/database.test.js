import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import database from "./database";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

test.each([
  ["open", openDatabaseAsync],
  ["remove", deleteDatabaseAsync],
])("%s uses the named database in the default directory", async (methodName, nativeFunction) => {
  await database[methodName]("user-a.db");

  expect(nativeFunction).toHaveBeenCalledWith("user-a.db");
});
