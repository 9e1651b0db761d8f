import { buildRecord } from "../../dev/testing/builders";
import { appendObservation, getVitalTrends, hasClinicalHistory } from "./clinicalHistory";

const authorship = { at: "2027-01-09T19:00:00Z", byName: "R. Kim" };

const buildObservation = (fields) => ({ ...authorship, triage: "none", vitals: null, ...fields });

test.each([
  [{ triage: "immediate" }, [{ triage: "immediate", vitals: { hr: 90 } }]],
  [{ vitals: { hr: 120 } }, [{ triage: "minor", vitals: { hr: 120 } }]],
  [{ vitals: null }, [{ triage: "minor", vitals: null }]],
  [{ triage: "minor", vitals: { hr: 90, rr: null }, notes: "Alert" }, []],
])("a write of %j appends %j", (fields, expected) => {
  const record = buildRecord({ triage: "minor", vitals: { hr: 90 }, observations: [] });

  expect(appendObservation(record, fields, authorship)).toEqual(expected.map(buildObservation));
});

test.each([
  ["no reading", [], {}],
  ["one reading", [null, { hr: 90 }], {}],
  ["a fall to zero", [{ hr: 90 }, { hr: 0 }], { hr: { direction: "down", previousValue: 90 } }],
  [
    "a later change of triage",
    [{ hr: 90 }, { hr: 120 }, { hr: 120 }],
    { hr: { direction: "up", previousValue: 90 } },
  ],
  [
    "a skipped measurement",
    [{ hr: 90 }, { rr: 20 }, { hr: 120 }],
    { hr: { direction: "up", previousValue: 90 } },
  ],
  ["a vital that stabilized", [{ hr: 90 }, { hr: 120 }, { hr: 120, rr: 20 }], {}],
])("computes the trends for %s", (_, readings, expected) => {
  expect(getVitalTrends(readings.map((vitals) => buildObservation({ vitals })))).toEqual(expected);
});

test.each([
  [[{ triage: "minor" }, { triage: "minor", vitals: { hr: 90 } }], false],
  [[{ triage: "minor" }, { triage: "delayed" }], true],
  [[{ vitals: { hr: 90 } }, { vitals: { hr: 95 } }], true],
])("hasClinicalHistory of %j is %s", (observations, expected) => {
  expect(hasClinicalHistory(observations.map(buildObservation))).toBe(expected);
});
