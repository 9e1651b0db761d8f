import { readFileSync, rmSync } from "node:fs";

import { deleteDataKey } from "~/storage/dataKey";

import { buildJpegCapture } from "../support/buildJpegCapture";
import { createDiskFileSystem } from "./support/createDiskFileSystem";
import { setUpFixture } from "./support/setUpFixture";
import { reconnectAndUpload, waitForItemErrors, waitUntilLoaded } from "./support/waits";

const fixture = setUpFixture("storage");
const fileSystem = createDiskFileSystem();
jest.doMock("expo-file-system", () => fileSystem.expoModule);
const { default: files } = require("~/adapters/files");

let phone;
let recordId;

beforeEach(async () => {
  phone = await fixture.openPhone({ adapterOverrides: { files } });
  phone.setConnected(false);
  recordId = await phone.createRecord({ notes: "Unsent" });
  await waitForItemErrors(phone, ["network"]);
});

afterEach(() => {
  fileSystem.setRemainingWriteCount(Infinity);
  fileSystem.deleteAllFiles();
});

async function listUploadedCaptions() {
  const [{ photos }] = await fixture.listRecords();
  return photos.map(({ caption }) => caption);
}

test.each(["credentials", "dataKey"])("the key store throws once for the item %s", async (itemName) => {
  const { keyStore } = phone.adapters;
  const { getItem } = keyStore;
  const initialKeys = keyStore.getKeys();
  keyStore.getItem = async (key) => {
    if (!key.startsWith(itemName)) return getItem(key);
    keyStore.getItem = getItem;
    throw new Error("The key store is unavailable.");
  };

  await phone.attemptRestart();

  expect(phone.getAuthState()).toMatchObject({ phase: "storageError", storageError: "unavailable" });
  expect(keyStore.getKeys()).toEqual(initialKeys);
  await phone.getAuthState().restoreSession();
  await reconnectAndUpload(phone);
  expect(await fixture.listRecords()).toMatchObject([{ id: recordId, notes: "Unsent" }]);
});

test("the key store returns no key for a populated database", async () => {
  const { keyStore } = phone.adapters;
  await deleteDataKey({ keyStore, userId: phone.getDirectory().user.id });
  const initialKeys = keyStore.getKeys();

  await phone.attemptRestart();
  await phone.getAuthState().restoreSession();

  expect(phone.getAuthState()).toMatchObject({
    phase: "storageError",
    storageError: "keyLost",
    unsentCount: 1,
  });
  expect(keyStore.getKeys()).toEqual(initialKeys);
});

test("the disk fills during a save", async () => {
  const { database } = phone.adapters;
  const connection = await database.open(database.getNames()[0]);
  const notes = "x".repeat(10_000);
  const initialItemIds = phone.getItems().map(({ id }) => id);
  // SQLite raises a limit below the current size to that size.
  await connection.execAsync("PRAGMA max_page_count = 1");

  await expect(phone.editRecord(recordId, { notes })).rejects.toThrow("database or disk is full");

  expect(phone.getView(recordId).notes).toBe("Unsent");
  await phone.restartApp();
  await waitUntilLoaded(phone);
  expect(phone.getView(recordId).notes).toBe("Unsent");
  expect(phone.getItems().map(({ id }) => id)).toEqual(initialItemIds);

  await connection.execAsync("PRAGMA max_page_count = 1000000");
  await connection.closeAsync();
  await phone.editRecord(recordId, { notes });
  await reconnectAndUpload(phone);
  expect(await fixture.listRecords()).toMatchObject([{ id: recordId, notes }]);
});

test.each([
  ["image", 0],
  ["thumbnail", 1],
])("the disk fills during a photo write, in the %s", async (_variant, successfulWriteCount) => {
  fileSystem.setRemainingWriteCount(successfulWriteCount);

  await expect(phone.addPhoto(recordId, buildJpegCapture("ECG"))).rejects.toThrow("ENOSPC");

  expect(fileSystem.listFilePaths()).toEqual([]);
  expect(phone.getView(recordId).photos).toEqual([]);
  expect(phone.getItems()).toHaveLength(1);

  fileSystem.setRemainingWriteCount(Infinity);
  await phone.addPhoto(recordId, buildJpegCapture("ECG"));
  expect(fileSystem.listFilePaths().map((path) => readFileSync(path).includes("JFIF"))).toEqual([
    false,
    false,
  ]);
  await reconnectAndUpload(phone);
  expect(await listUploadedCaptions()).toEqual(["ECG"]);
});

test("the app's container path changes on update", async () => {
  await phone.addPhoto(recordId, buildJpegCapture("ECG"));

  fileSystem.moveContainer();
  await phone.restartApp();
  await reconnectAndUpload(phone);

  expect(await listUploadedCaptions()).toEqual(["ECG"]);
});

test("one photo file is missing", async () => {
  for (const caption of ["First", "Second", "Third"])
    await phone.addPhoto(recordId, buildJpegCapture(caption));
  const missingId = phone.getView(recordId).photos[1].id;

  rmSync(fileSystem.listFilePaths().find((path) => path.endsWith(`${missingId}.file`)));
  phone.setConnected(true);

  await waitForItemErrors(phone, ["photo_missing"]);
  expect(phone.getItems()).toMatchObject([{ state: "failed", payload: { id: missingId } }]);
  expect(await listUploadedCaptions()).toEqual(["First", "Third"]);
});
