import { formatFieldValue } from "./formatFieldValue";

test.each([
  ["sex", "f", "Female"],
  ["kind", "pet", "Pet"],
  ["dob", "1981-03-14", "03/14/1981"],
  ["vitals", { hr: 0, sbp: 120, dbp: 80, rr: null }, "HR 0\nBP 120/80"],
  ["vitals", null, ""],
])("formats %s %j", (field, value, expectedText) => {
  expect(formatFieldValue(field, value)).toBe(expectedText);
});
