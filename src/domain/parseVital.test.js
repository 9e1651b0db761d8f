import { parseVital } from "./parseVital";

test.each([
  [" ", null],
  ["0", 0],
  [" 999 ", 999],
  ["-1", NaN],
  ["9.5", NaN],
])("parses %j as %p", (text, expected) => {
  expect(parseVital(text)).toBe(expected);
});
