import { buildArrivalReport, buildIncident, buildRecord, buildStatusEvent } from "../../dev/testing/builders";
import {
  addArrivalReport,
  findMatchingRecords,
  getStatusesToArrival,
  hasUnitWithoutPickup,
  resolveArrivalReport,
} from "./arrivalReports";

test.each([
  ["registered", ["awaiting_transport", "in_transport", "arrived"]],
  ["awaiting_transport", ["in_transport", "arrived"]],
  ["in_transport", ["arrived"]],
  ["arrived", []],
  ["received", []],
  ["discharged", []],
])("the statuses from %s to arrived are %j", (status, expectedStatuses) => {
  expect(getStatusesToArrival({ status })).toEqual(expectedStatuses);
});

test("a report matches the tag's holder and a possible duplicate, but no discharged duplicate", () => {
  const records = [
    buildRecord({ tagNumber: "T-1" }),
    buildRecord({ duplicateTagNumber: "T-1" }),
    buildRecord({ tagNumber: "T-2" }),
    buildRecord({
      duplicateTagNumber: "T-1",
      status: "discharged",
      statusEvents: [buildStatusEvent({ to: "discharged", disposition: "duplicate" })],
    }),
  ];
  const recordsById = new Map(records.map((record) => [record.id, record]));

  expect(findMatchingRecords(recordsById, { tagNumber: "T-1" })).toEqual(records.slice(0, 2));
});

test.each([
  ["its own pickup", false, {}],
  ["another unit's pickup", true, { unitId: "unit-b" }],
  ["a voided pickup", true, { voidedAt: "2026-03-14T21:14:00Z" }],
  ["no pickup", true, { to: "awaiting_transport" }],
])("hasUnitWithoutPickup for a unit with %s is %s", (_name, expected, eventFields) => {
  const statusEvents = [buildStatusEvent({ to: "in_transport", unitId: "unit-a", ...eventFields })];

  expect(hasUnitWithoutPickup(buildRecord({ unitId: "unit-a", statusEvents }))).toBe(expected);
});

test.each([
  ["adding it again", (incident, report) => addArrivalReport(incident, { ...report, status: "open" })],
  ["a second resolution", (incident, report) => resolveArrivalReport(incident, report.id, "dismissed")],
])("a confirmed report is unchanged by %s", (_name, changeIncident) => {
  const report = buildArrivalReport({ status: "confirmed" });

  expect(changeIncident(buildIncident({ arrivalReports: [report] }), report).arrivalReports).toEqual([
    report,
  ]);
});
