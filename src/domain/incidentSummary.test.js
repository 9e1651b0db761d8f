import { buildRecord } from "../../dev/testing/builders";
import { buildDischargedDuplicate } from "../../dev/testing/duplicateScenarios";
import { summarizeIncident } from "./incidentSummary";

const registered = buildRecord({ kind: "person", triage: "minor" });
const awaiting = buildRecord({
  triage: "immediate",
  status: "awaiting_transport",
  destinationFacilityId: "a",
});
const inTransport = buildRecord({ triage: "immediate", status: "in_transport", destinationFacilityId: "a" });
const summary = summarizeIncident([
  registered,
  awaiting,
  inTransport,
  buildRecord({ triage: "delayed", status: "received", destinationFacilityId: "b" }),
  buildRecord({ kind: "pet", triage: "immediate", status: "awaiting_transport", destinationFacilityId: "c" }),
  buildRecord({ kind: "property" }),
  buildDischargedDuplicate({ triage: "immediate" }),
]);

test("counts people by triage, without pets, property or discharged duplicates", () => {
  expect(summary.people).toMatchObject({
    total: 4,
    byTriage: { immediate: 2, delayed: 1, minor: 1, none: 0 },
  });
});

test("counts pets and property separately", () => {
  expect(summary.countByKind).toEqual({ pet: 1, property: 1 });
});

test("counts every status in transition order", () => {
  expect([...summary.countsByStatus.values()].map(({ total }) => total)).toEqual([1, 1, 1, 0, 1, 0]);
});

test("counts people by destination", () => {
  expect([...summary.countsByFacilityId]).toMatchObject([
    ["a", { total: 2, byTriage: { immediate: 2 } }],
    ["b", { total: 1, byTriage: { delayed: 1 } }],
  ]);
});

test("treats registered and awaiting_transport as on scene", () => {
  expect(summary).toMatchObject({
    peopleOnScene: [registered, awaiting],
    peopleInTransport: [inTransport],
    immediateOnSceneCount: 1,
  });
});
