import { createFakeKeyStore } from "../../dev/fakes/createFakeKeyStore";
import { nodeRandom as random } from "../../dev/fakes/nodeRandom";
import { createDataKey, deleteDataKey, loadDataKey } from "./dataKey";

let keyStore;

beforeEach(() => {
  keyStore = createFakeKeyStore();
});

test("loads the 32-byte key that was created", async () => {
  const key = await createDataKey({ keyStore, random, userId: "user-a" });

  expect(key).toHaveLength(32);
  expect(await loadDataKey({ keyStore, userId: "user-a" })).toEqual(key);
});

test("deletes only the given user's key", async () => {
  await createDataKey({ keyStore, random, userId: "user-a" });
  const otherKey = await createDataKey({ keyStore, random, userId: "user-b" });

  await deleteDataKey({ keyStore, userId: "user-a" });

  expect(await loadDataKey({ keyStore, userId: "user-a" })).toBeNull();
  expect(await loadDataKey({ keyStore, userId: "user-b" })).toEqual(otherKey);
});

test("does not report a key store failure as a missing key", async () => {
  jest.spyOn(keyStore, "getItem").mockRejectedValue(new Error("Keychain is unavailable."));

  await expect(loadDataKey({ keyStore, userId: "user-a" })).rejects.toThrow("Keychain is unavailable.");
});
