import {
  DEFAULT_RECORD_FIELDS,
  getChangedFields,
  getFullName,
  getVisibleFields,
  pickEditableFields,
} from "./recordFields";

test("pickEditableFields drops read-only fields and fills in defaults", () => {
  const record = { id: "record-a", status: "arrived", firstName: "Ana" };

  expect(pickEditableFields(record)).toEqual({ ...DEFAULT_RECORD_FIELDS, firstName: "Ana" });
});

test.each([
  ["reports a new value", { notes: "" }, { notes: "Alert" }, { notes: "Alert" }],
  ["reports a cleared value", { firstName: "Ana" }, { firstName: null }, { firstName: null }],
  ["reports a vital set to zero", { vitals: null }, { vitals: { hr: 0 } }, { vitals: { hr: 0 } }],
  ["ignores an omitted field", { firstName: "Ana" }, {}, {}],
  ["ignores a read-only field", { status: "registered" }, { status: "arrived" }, {}],
  ["compares vitals by value", { vitals: { hr: 80, rr: null } }, { vitals: { hr: 80 } }, {}],
])("getChangedFields %s", (_name, before, after, expected) => {
  expect(getChangedFields(before, after)).toEqual(expected);
});

test.each([
  [{ kind: "patient" }, "vitals", true],
  [{ kind: "person" }, "dob", true],
  [{ kind: "pet" }, "triage", true],
  [{ kind: "pet" }, "lastName", false],
  [{ kind: "property" }, "triage", false],
  [{ kind: "property", triage: "immediate" }, "triage", true],
])("getVisibleFields(%j) includes %s: %s", (fields, field, expected) => {
  expect(getVisibleFields(pickEditableFields(fields)).includes(field)).toBe(expected);
});

test.each([
  ["Ana", "Reyes", "Ana Reyes"],
  ["Ana", null, "Ana"],
  [null, "Reyes", "Reyes"],
  [null, null, null],
])("getFullName joins %j and %j as %j", (firstName, lastName, expected) => {
  expect(getFullName({ firstName, lastName })).toBe(expected);
});
