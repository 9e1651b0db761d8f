import { generateId } from "./generateId";

test("builds a version 4 UUID from the injected random source", () => {
  const random = { getBytes: (byteCount) => new Uint8Array(byteCount).fill(0xff) };

  expect(generateId(random)).toBe("ffffffff-ffff-4fff-bfff-ffffffffffff");
});
