import { buildRecord } from "../../dev/testing/builders";
import { buildDischargedDuplicate, buildDuplicatePair } from "../../dev/testing/duplicateScenarios";
import { getConflictChoices } from "./conflicts";
import { buildMergeConflict, findCounterpart, isPossibleDuplicate, planMerge } from "./duplicates";

const indexRecords = (records) => new Map(records.map((record) => [record.id, record]));
const { holder, untagged } = buildDuplicatePair();

test.each([
  ["an unresolved pair", [holder, untagged], [true, true]],
  ["a merged pair", [holder, buildDischargedDuplicate()], [false, false]],
  ["a record whose counterpart was retagged", [{ ...holder, tagNumber: "T-2" }, untagged], [false, true]],
  ["records without a tag", [buildRecord(), buildRecord(), untagged], [false, false, true]],
])("isPossibleDuplicate classifies %s", (_name, records, expectedResults) => {
  const recordsById = indexRecords(records);

  expect(records.map((record) => isPossibleDuplicate(recordsById, record))).toEqual(expectedResults);
});

test("findCounterpart prefers the tag's holder among three records", () => {
  const recordsById = indexRecords([buildRecord({ duplicateTagNumber: "T-1" }), untagged, holder]);

  expect(findCounterpart(recordsById, untagged)).toBe(holder);
});

test.each([
  ["registered", "registered", "holder"],
  ["in_transport", "registered", "holder"],
  ["registered", "in_transport", "untagged"],
])(
  "planMerge of a %s holder and a %s untagged record keeps the %s",
  (holderStatus, untaggedStatus, expectedKey) => {
    const pair = buildDuplicatePair({
      holder: { status: holderStatus },
      untagged: { status: untaggedStatus },
    });

    expect(planMerge(pair.holder, pair.untagged).survivor).toBe(pair[expectedKey]);
    expect(planMerge(pair.untagged, pair.holder).survivor).toBe(pair[expectedKey]);
  },
);

test("planMerge returns null if neither record is registered", () => {
  expect(planMerge({ ...holder, status: "arrived" }, { ...untagged, status: "in_transport" })).toBeNull();
});

test("buildMergeConflict preselects only a value that the other record lacks, and omits the tag", () => {
  const conflict = buildMergeConflict({
    survivor: { ...holder, firstName: "Tom", triage: "minor" },
    duplicate: { ...untagged, kind: "person", lastName: "Okafor", triage: "delayed" },
  });

  const entries = getConflictChoices(conflict).map(({ field, preselected }) => [field, preselected]);
  expect(Object.fromEntries(entries)).toEqual({
    kind: null,
    firstName: "server",
    lastName: "local",
    triage: null,
  });
});
