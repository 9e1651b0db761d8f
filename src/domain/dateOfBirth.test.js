import { formatDateOfBirth, getAge, parseDateOfBirth, parseEstimatedAge } from "./dateOfBirth";

const REFERENCE_DATE = new Date(2026, 5, 15, 23, 30);

describe("parseDateOfBirth", () => {
  test.each([
    "3/14/1981",
    "03/14/1981",
    "03141981",
    "3141981",
    "1981-03-14",
    "1981/3/14",
    "19810314",
    "3-14-1981",
    "3.14.1981",
    " 3 14 1981 ",
    "3 / 14 / 1981",
    "3/14/81",
    "031481",
    "March 14, 1981",
    "14 Mar 1981",
    "14MAR1981",
  ])("reads %j as 1981-03-14", (text) => {
    expect(parseDateOfBirth(text, REFERENCE_DATE)).toEqual({ dob: "1981-03-14", error: null });
  });

  test.each([
    ["blank text", "  ", null],
    ["the month before the day", "3/4/1981", "1981-03-04"],
    ["a leap day", "2/29/2000", "2000-02-29"],
    ["the reference date", "6/15/2026", "2026-06-15"],
    ["a date exactly 120 years ago", "6/15/1906", "1906-06-15"],
    ["a two-digit year with one century in range", "3/14/02", "2002-03-14"],
  ])("accepts %s", (_name, text, dob) => {
    expect(parseDateOfBirth(text, REFERENCE_DATE)).toEqual({ dob, error: null });
  });

  test.each([
    ["2/30/1981", "invalid"],
    ["2/29/1981", "invalid"],
    ["14/3/1981", "invalid"],
    ["0/0/1981", "invalid"],
    ["3/14/198", "invalid"],
    ["3/14", "invalid"],
    ["1981", "invalid"],
    ["//", "invalid"],
    ["unknown", "invalid"],
    ["6/16/2026", "future"],
    ["6/14/1906", "tooOld"],
    ["3/14/15", "ambiguous"],
    ["1111981", "ambiguous"],
    ["111981", "ambiguous"],
  ])("rejects %j as %s", (text, error) => {
    expect(parseDateOfBirth(text, REFERENCE_DATE)).toEqual({ dob: null, error });
  });
});

test.each([
  [" ", null, true],
  ["0", 0, true],
  [" 120 ", 120, true],
  ["121", null, false],
  ["4.5", null, false],
])("parseEstimatedAge(%j) is %p with isValid %s", (text, estimatedAge, isValid) => {
  expect(parseEstimatedAge(text)).toEqual({ estimatedAge, isValid });
});

test.each([
  ["1981-03-04", "03/04/1981"],
  [null, ""],
])("formatDateOfBirth formats %j as %j", (dob, expected) => {
  expect(formatDateOfBirth(dob)).toBe(expected);
});

test.each([
  ["1981-06-15", 45, "years"],
  ["1981-06-16", 44, "years"],
  ["2024-06-15", 2, "years"],
  ["2024-06-16", 23, "months"],
  ["2026-05-15", 1, "months"],
  ["2026-05-16", 30, "days"],
  ["2026-06-16", 0, "days"],
])("getAge(%j) is %i %s", (dob, value, unit) => {
  expect(getAge(dob, REFERENCE_DATE)).toEqual({ value, unit });
});
