import { buildCapacity, buildIncident, buildRecord } from "../../dev/testing/builders";
import {
  applyCapacityStatement,
  getExceededUsages,
  getRelevantUsages,
  parseCapacity,
  replaceLoads,
  stepCapacity,
} from "./capacity";
import { summarizeIncident } from "./incidentSummary";

const capacity = buildCapacity({
  immediate: 3,
  load: { immediate: 2, delayed: 0, minor: 0 },
  statedAt: "2026-03-01T12:00:00Z",
});
const sentFields = { triage: "immediate", destinationFacilityId: capacity.facilityId };

test.each([
  [" 12 ", 12],
  ["0", 0],
  ["9999", 9999],
  ["10000", null],
  ["", null],
  ["-1", null],
  ["2.5", null],
])("parses %j as %p", (text, expected) => {
  expect(parseCapacity(text)).toBe(expected);
});

test.each([
  ["4", 1, 5],
  ["0", -1, 0],
  ["9999", 1, 9999],
  ["", 1, 1],
])("steps %j by %i to %i", (text, step, expected) => {
  expect(stepCapacity(text, step)).toBe(expected);
});

test.each([
  ["a patient in transport", { status: "in_transport" }, 1],
  ["a discharged patient", { status: "discharged" }, 1],
  ["a pet", { kind: "pet" }, 0],
  ["another facility's patient", { destinationFacilityId: "facility-b" }, 0],
])("counts the load of %s", (_description, fields, expected) => {
  const summary = summarizeIncident([buildRecord({ ...sentFields, ...fields })]);

  expect(replaceLoads([capacity], summary)[0].load.immediate).toBe(expected);
});

test.each([
  ["reaches the limit", [{}], []],
  ["exceeds the limit", [{}, {}], [{ triage: "immediate", load: 4, limit: 3 }]],
  ["includes a record that the load has", [{}, sentFields], []],
  ["includes a pet", [{}, { kind: "pet" }], []],
  ["spans two categories", [{}, { triage: "minor" }], []],
])("finds the exceeded categories of a transport that %s", (_description, recordFields, expected) => {
  const records = recordFields.map((fields) => buildRecord({ triage: "immediate", ...fields }));

  expect(getExceededUsages(capacity, records)).toMatchObject(expected);
});

test("ignores an exceeded category that no sent record has", () => {
  expect(getExceededUsages({ ...capacity, immediate: 1 }, [buildRecord({ triage: "minor" })])).toEqual([]);
});

test.each([
  ["delayed", ["delayed"]],
  ["none", ["immediate", "delayed", "minor"]],
])("selects the categories to show for triage %s", (triage, expected) => {
  const usages = getRelevantUsages(capacity, [buildRecord({ triage })]);

  expect(usages.map((usage) => usage.triage)).toEqual(expected);
});

test.each([
  ["2026-03-01T12:00:01.000Z", 7],
  ["2026-03-01T11:59:59.000Z", 3],
])("keeps the load and the later capacity after a statement of %s", (statedAt, expected) => {
  const incident = buildIncident({ capacities: [capacity] });

  const { capacities } = applyCapacityStatement(incident, buildCapacity({ immediate: 7, statedAt }));

  expect(capacities).toMatchObject([{ immediate: expected, load: capacity.load }]);
});
