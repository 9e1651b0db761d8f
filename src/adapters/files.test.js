import { Directory, File } from "expo-file-system";

import files from "./files";

jest.mock("expo-file-system", () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { document: "document" },
}));

const bytes = Uint8Array.of(1, 2);

function mockEntry(Entry, properties) {
  const entry = { exists: true, create: jest.fn(), write: jest.fn(), delete: jest.fn(), ...properties };
  Entry.mockImplementation(() => entry);
  return entry;
}

test("writes relative to the document directory, creating the parents", async () => {
  const file = mockEntry(File);

  await files.writeFile("photos/1/a", bytes);

  expect(File).toHaveBeenLastCalledWith("document", "photos/1/a");
  expect(file.create).toHaveBeenCalledWith({ intermediates: true, overwrite: true });
  expect(file.write).toHaveBeenCalledWith(bytes);
});

test("deletes the partial file of a failed write", async () => {
  const file = mockEntry(File);
  file.write.mockImplementation(() => {
    throw new Error("ENOSPC");
  });

  await expect(files.writeFile("photos/1/a", bytes)).rejects.toThrow("ENOSPC");

  expect(file.delete).toHaveBeenCalled();
});

test.each([
  ["readFile", true, bytes],
  ["readFile", false, null],
  ["listFileNames", true, ["a"]],
  ["listFileNames", false, []],
])("%s with exists=%s resolves with %j", async (methodName, exists, expected) => {
  mockEntry(File, { exists, bytes: async () => bytes });
  mockEntry(Directory, { exists, list: () => [{ name: "a" }] });

  expect(await files[methodName]("path")).toEqual(expected);
});

test.each([
  ["deleteFile", true, File],
  ["deleteFile", false, File],
  ["deleteDirectory", true, Directory],
  ["deleteDirectory", false, Directory],
])("%s deletes only an existing entry (exists=%s)", async (methodName, exists, Entry) => {
  const entry = mockEntry(Entry, { exists });

  await files[methodName]("path");

  expect(entry.delete).toHaveBeenCalledTimes(Number(exists));
});
