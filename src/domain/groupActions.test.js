import { buildIncident, buildNotification, buildRecord, buildUser } from "../../dev/testing/builders";
import { getGroupActions, getSharedValue, getSkipReason } from "./groupActions";

const ROUTE = { destinationFacilityId: "facility-1", unitId: "unit-1" };
const withNotification = (status) => ({ notifications: [buildNotification({ status })] });

function buildContext(role, overrides) {
  const user = buildUser({ roles: [role], facilityId: "facility-1", unitId: "unit-1" });
  return { user, incidents: [buildIncident()], ...overrides };
}

test.each([
  [["responder"], ["notify", "depart", "arrive"]],
  [["transport"], ["notify", "depart", "arrive"]],
  [["supervisor"], ["notify", "depart", "arrive"]],
  [["receiver"], ["confirm", "receive"]],
  [
    ["responder", "receiver"],
    ["notify", "depart", "arrive", "confirm", "receive"],
  ],
])("offers the roles %j the actions %j", (roles, expectedActions) => {
  expect(getGroupActions(buildUser({ roles }))).toEqual(expectedActions);
});

test.each([
  ["responder", "notify", "registered", null, {}],
  ["responder", "notify", "arrived", "already.arrived", {}],
  ["transport", "notify", "registered", "forbidden", {}],
  ["responder", "route", "registered", null, { destinationFacilityId: null }],
  ["transport", "depart", "awaiting_transport", null, {}],
  ["transport", "depart", "awaiting_transport", "forbidden", { unitId: "unit-2" }],
  ["transport", "depart", "awaiting_transport", "noDestination", { destinationFacilityId: null }],
  ["responder", "depart", "registered", "noDestination", { destinationFacilityId: null }],
  ["transport", "depart", "in_transport", "already.in_transport", {}],
  ["transport", "arrive", "in_transport", null, {}],
  ["transport", "arrive", "awaiting_transport", "notDeparted", {}],
  ["receiver", "confirm", "in_transport", null, withNotification("pending")],
  ["receiver", "confirm", "in_transport", "already.confirmed", withNotification("confirmed")],
  ["receiver", "confirm", "in_transport", "notNotified", withNotification("cancelled")],
  ["supervisor", "confirm", "in_transport", "forbidden", withNotification("pending")],
  ["receiver", "receive", "arrived", null, {}],
  ["receiver", "receive", "arrived", "forbidden", { destinationFacilityId: "facility-2" }],
  ["receiver", "receive", "in_transport", "notArrived", {}],
  ["receiver", "receive", "discharged", "already.discharged", {}],
])("a %s's %s from %s has the skip reason %s", (role, action, status, expectedReason, fields) => {
  const record = buildRecord({ ...ROUTE, status, ...fields });

  expect(getSkipReason(action, record, buildContext(role))).toBe(expectedReason);
});

test("skips a record of a closed incident", () => {
  const context = buildContext("responder", { incidents: [buildIncident({ status: "closed" })] });

  expect(getSkipReason("notify", buildRecord(), context)).toBe("incidentClosed");
});

test.each([
  ["unit-1", null],
  ["unit-2", "otherUnit"],
  [null, "otherUnit"],
])(
  "notifying a record in transport with groupUnitId %s has the skip reason %s",
  (groupUnitId, expectedReason) => {
    const record = buildRecord({ ...ROUTE, status: "in_transport" });

    expect(getSkipReason("notify", record, buildContext("responder", { groupUnitId }))).toBe(expectedReason);
  },
);

test.each([
  [["unit-1", "unit-1"], "unit-1"],
  [["unit-1", null], null],
  [[], null],
])("the shared value of %j is %s", (unitIds, expectedValue) => {
  const records = unitIds.map((unitId) => buildRecord({ unitId }));

  expect(getSharedValue(records, "unitId")).toBe(expectedValue);
});
