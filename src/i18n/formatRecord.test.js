import { formatAge } from "./formatRecord";

test.each([
  ["1958-03-14", 40, "68 years"],
  [null, 40, "about 40"],
  [null, 1, "about 1 year"],
  [null, 0, "under 1 year"],
  [null, null, null],
])("formats dob %s and estimatedAge %s as %s", (dob, estimatedAge, expected) => {
  expect(formatAge({ dob, estimatedAge }, "2027-01-09T12:00:00Z")).toBe(expected);
});
