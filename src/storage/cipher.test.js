import { nodeRandom as random } from "../../dev/fakes/nodeRandom";
import { createCipher } from "./cipher";

const RECORD = { lastName: "Nguyễn", notes: "Left leg 🩹", vitals: { hr: 112 } };

const key = random.getBytes(32);
const cipher = createCipher({ key, random });
const otherCipher = createCipher({ key: random.getBytes(32), random });

test("decrypts a value that another instance encrypted with the same key", () => {
  expect(createCipher({ key, random }).decryptJson(cipher.encryptJson(RECORD))).toEqual(RECORD);
});

test("leaves no plaintext in the ciphertext", () => {
  expect(Buffer.from(cipher.encryptJson(RECORD)).includes("Left leg")).toBe(false);
});

test("uses a new nonce for each encryption", () => {
  expect(cipher.encryptJson(RECORD)).not.toEqual(cipher.encryptJson(RECORD));
});

test("rejects a modified ciphertext", () => {
  const bytes = cipher.encryptJson(RECORD);
  bytes[bytes.length - 1] ^= 1;

  expect(cipher.decryptJson(bytes)).toBeUndefined();
});

test.each([
  ["a ciphertext of another key", otherCipher.encryptJson(RECORD)],
  ["a plaintext that is not JSON", cipher.encryptBytes(new TextEncoder().encode("{"))],
  ["a value that is not binary", "x".repeat(64)],
])("rejects %s", (_description, ciphertext) => {
  expect(cipher.decryptJson(ciphertext)).toBeUndefined();
});

test("hashes to the same digest only for the same text and key", () => {
  const digest = cipher.hashText("T-1001");

  expect(createCipher({ key, random }).hashText("T-1001")).toBe(digest);
  expect(cipher.hashText("T-1002")).not.toBe(digest);
  expect(otherCipher.hashText("T-1001")).not.toBe(digest);
});
