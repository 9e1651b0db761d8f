import { createFakeDatabase } from "./createFakeDatabase";

let database;
let handle;

beforeEach(async () => {
  database = createFakeDatabase();
  handle = await database.open("test.db");
  await handle.execAsync("CREATE TABLE items (value)");
});

test.each([
  ["a variadic value", "text", "text"],
  ["an array", ["text"], "text"],
  ["named parameters", { $value: "text" }, "text"],
  ["a blob", Uint8Array.of(1, 2), Uint8Array.of(1, 2)],
])("binds %s", async (_description, parameters, expected) => {
  const result = await handle.runAsync("INSERT INTO items VALUES ($value)", parameters);

  expect(result).toEqual({ changes: 1, lastInsertRowId: 1 });
  expect(await handle.getFirstAsync("SELECT value FROM items")).toEqual({ value: expected });
});

test("keeps only committed rows across a close", async () => {
  await handle.execAsync(
    "INSERT INTO items VALUES ('committed'); BEGIN; INSERT INTO items VALUES ('pending')",
  );
  await handle.closeAsync();

  const reopenedHandle = await database.open("test.db");

  expect(await reopenedHandle.getAllAsync("SELECT value FROM items")).toEqual([{ value: "committed" }]);
});

test("rejects a query on a closed handle", async () => {
  await handle.closeAsync();

  await expect(handle.getAllAsync("SELECT 1")).rejects.toThrow("closed");
});

test("exports the bytes of the file", async () => {
  await handle.runAsync("INSERT INTO items VALUES (?)", "plaintext");

  expect(Buffer.from(database.exportFile("test.db")).includes("plaintext")).toBe(true);
});

test("removes a database only after it is closed", async () => {
  await expect(database.remove("test.db")).rejects.toThrow("is open");

  await handle.closeAsync();
  await database.remove("test.db");

  expect(database.getNames()).toEqual([]);
});
