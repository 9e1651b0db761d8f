import { buildRecord } from "../../dev/testing/builders";
import {
  countRecordsByTriage,
  EMPTY_FILTERS,
  filterRecords,
  searchRecords,
  sortRecords,
  toggleFilterValue,
} from "./recordQuery";

describe("sortRecords", () => {
  test("orders by triage priority, then by most recent update", () => {
    const untriaged = buildRecord({ triage: "none", updatedAt: "2026-03-01T12:00:00Z" });
    const minor = buildRecord({ triage: "minor", updatedAt: "2026-03-01T11:00:00Z" });
    const older = buildRecord({ triage: "immediate", updatedAt: "2026-03-01T10:00:00Z" });
    const newer = buildRecord({ triage: "immediate", updatedAt: "2026-03-01T10:00:00.500Z" });

    expect(sortRecords([untriaged, older, minor, newer])).toEqual([newer, older, minor, untriaged]);
  });

  test("orders ties independently of the input order", () => {
    const first = buildRecord({ id: "a" });
    const second = { ...first, id: "b" };

    expect(sortRecords([second, first])).toEqual(sortRecords([first, second]));
  });
});

describe("searchRecords", () => {
  test.each([
    ["t1001", { tagNumber: "T-1001" }],
    [" T 1001 ", { tagNumber: "T-1001" }],
    ["T–1001", { tagNumber: "T1001" }],
    ["001", { tagNumber: "T-1001" }],
    ["T-1001", { duplicateTagNumber: "T-1001" }],
    ["NUNEZ, jose", { firstName: "José", lastName: "Núñez" }],
    ["josé", { firstName: "Jose" }],
    ["duc", { firstName: "Đức" }],
    ["o'brien", { lastName: "O’Brien" }],
    ["王", { lastName: "王" }],
    ["", {}],
  ])("matches %j with %j", (searchText, fields) => {
    expect(searchRecords([buildRecord(fields)], searchText)).toHaveLength(1);
  });

  test.each([
    ["1002", { tagNumber: "T-1001" }],
    ["ana chen", { firstName: "Ana", lastName: "Reyes" }],
    ["李", { lastName: "王" }],
    ["null", {}],
  ])("does not match %j with %j", (searchText, fields) => {
    expect(searchRecords([buildRecord(fields)], searchText)).toEqual([]);
  });
});

describe("filterRecords", () => {
  const records = [
    buildRecord({ id: "a", triage: "immediate", status: "in_transport" }),
    buildRecord({ id: "b", triage: "minor" }),
    buildRecord({ id: "c", kind: "pet" }),
  ];

  test.each([
    [EMPTY_FILTERS, ["a", "b", "c"]],
    [{ triage: ["immediate", "minor"] }, ["a", "b"]],
    [{ triage: ["immediate", "minor"], status: ["registered"] }, ["b"]],
    [{ kind: ["pet"] }, ["c"]],
  ])("applies %j", (filters, expectedIds) => {
    expect(filterRecords(records, filters).map((record) => record.id)).toEqual(expectedIds);
  });
});

test("toggleFilterValue selects and deselects a value", () => {
  const filters = toggleFilterValue(EMPTY_FILTERS, "kind", "pet");

  expect(filters.kind).toEqual(["pet"]);
  expect(toggleFilterValue(filters, "kind", "pet")).toEqual(EMPTY_FILTERS);
});

test("countRecordsByTriage includes categories without records", () => {
  const records = ["minor", "minor", "none"].map((triage) => buildRecord({ triage }));

  expect(countRecordsByTriage(records)).toMatchObject({ immediate: 0, minor: 2, none: 1 });
});
