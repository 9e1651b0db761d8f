import { gunzipSync } from "node:zlib";

import { gzipJson } from "./gzipJson";

test.each([
  ["less than one chunk", { name: "José" }],
  ["exactly two chunks", "a".repeat(11_998)],
  ["one byte more than a chunk", "a".repeat(5_999)],
  ["many chunks", Array.from({ length: 20_000 }, (_, index) => `Sofía ${index * 7919}`)],
])("zlib restores a value of %s", async (_description, value) => {
  expect(JSON.parse(gunzipSync(await gzipJson(value)))).toEqual(value);
});
