import { screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  buildFacility,
  buildIncident,
  buildNotification,
  buildRecord,
  buildStatusEvent,
  buildUnit,
  buildUser,
} from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { runSync } from "../../../dev/testing/syncScenarios";
import RecordStatus from ".";

const ACTION_LABELS = [
  "Choose another facility",
  "Choose destination",
  "Treat and release",
  "Mark picked up",
  "Mark arrived",
  "Arrived at another facility",
  "Receive",
  "Discharge",
];
const facility = buildFacility();
const otherFacility = buildFacility({ name: "St. Luke’s" });
const unit = buildUnit();

async function renderRecordStatus({
  role = "responder",
  incidentStatus = "active",
  status = "registered",
  ...fields
}) {
  const route = status === "registered" ? {} : { destinationFacilityId: facility.id, unitId: unit.id };
  const record = buildRecord({ status, ...route, ...fields });
  const scene = await renderScene(RecordStatus, {
    user: buildUser({ roles: [role], facilityId: facility.id }),
    incident: buildIncident({ status: incidentStatus }),
    records: [record],
    facilities: [facility, otherFacility],
    units: [unit],
    params: { recordId: record.id },
  });
  return { ...scene, record, getServerRecord: () => scene.server.getRecord(record.id) };
}

const pressRadio = (name) => userEvent.press(screen.getByRole("radio", { name }));

test.each([
  [{}, ["Choose destination", "Treat and release"]],
  [{ status: "awaiting_transport" }, ["Mark picked up"]],
  [{ status: "awaiting_transport", destinationFacilityId: null }, ["Choose another facility"]],
  [{ status: "in_transport" }, ["Mark arrived", "Arrived at another facility"]],
  [{ status: "arrived", role: "supervisor" }, []],
  [{ status: "in_transport", role: "receiver" }, []],
  [{ status: "arrived", role: "receiver" }, ["Receive"]],
  [{ status: "received", role: "receiver" }, ["Discharge"]],
  [{ status: "discharged" }, []],
  [{ incidentStatus: "closed" }, []],
])("with %j, offers %j", async (options, expectedLabels) => {
  await renderRecordStatus(options);

  expect(screen.getByText("Registered")).toBeOnTheScreen();
  expect(ACTION_LABELS.filter((name) => screen.queryByRole("button", { name }))).toEqual(expectedLabels);
});

test.each([
  ["responder", "awaiting_transport", "Mark picked up", "in_transport"],
  ["supervisor", "in_transport", "Mark arrived", "arrived"],
  ["receiver", "arrived", "Receive", "received"],
])("a %s moves a record from %s with %s", async (role, from, label, to) => {
  const { getServerRecord } = await renderRecordStatus({ role, status: from });

  await pressButton(label);

  await waitFor(() =>
    expect(getServerRecord()).toMatchObject({
      destinationFacilityId: facility.id,
      statusEvents: [{ from, to, byName: "Dana Whitfield", unitId: unit.id }],
    }),
  );
});

test("sets a destination and unit without a notification", async () => {
  const { getServerRecord } = await renderRecordStatus({});

  await pressButton("Choose destination");
  await pressRadio(/^Mercy General/);
  await pressButton(/^Unit/);
  await pressRadio("Medic 12");
  await pressButton("Set destination");

  await waitFor(() =>
    expect(getServerRecord()).toMatchObject({
      status: "awaiting_transport",
      destinationFacilityId: facility.id,
      unitId: unit.id,
      notifications: [],
    }),
  );
});

test("an arrival at another facility changes the destination", async () => {
  const { getServerRecord } = await renderRecordStatus({ status: "in_transport" });

  await pressButton("Arrived at another facility");
  await pressRadio("St. Luke’s");
  await pressButton("Confirm arrival");

  await waitFor(() =>
    expect(getServerRecord()).toMatchObject({ status: "arrived", destinationFacilityId: otherFacility.id }),
  );
});

test("a release on site requires a disposition", async () => {
  await renderRecordStatus({});
  await pressButton("Treat and release");

  await pressButton("Release");

  expect(screen.getByText("Choose one above, or type your own.")).toBeOnTheScreen();
});

test("releases on site with the chosen disposition", async () => {
  const { getServerRecord } = await renderRecordStatus({});

  await pressButton("Treat and release");
  await pressRadio("Refused care");
  await pressButton("Release");

  await waitFor(() =>
    expect(getServerRecord()).toMatchObject({
      statusEvents: [{ to: "discharged", disposition: "refused_care" }],
    }),
  );
});

test.each([
  [" ADMITTED ", "admitted"],
  ["Moved to ward 4 ", "Moved to ward 4"],
])("stores the typed disposition %j as %j", async (text, disposition) => {
  const { getServerRecord } = await renderRecordStatus({ role: "receiver", status: "received" });

  await pressButton("Discharge");
  await userEvent.paste(screen.getByLabelText("Disposition"), text);
  await pressButton("Discharge patient");

  await waitFor(() =>
    expect(getServerRecord()).toMatchObject({ statusEvents: [{ to: "discharged", disposition }] }),
  );
});

test("closes a sheet when another user changes the status", async () => {
  const scene = await renderRecordStatus({});
  await pressButton("Treat and release");

  scene.server.addRecord({
    ...scene.record,
    status: "awaiting_transport",
    destinationFacilityId: facility.id,
  });
  await runSync(scene);

  expect(screen.getByRole("button", { name: "Mark picked up" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Release" })).toBeNull();
});

test("lists the history with its diversions, then the upcoming steps", async () => {
  const getTimestamp = (minute) => new Date(2020, 0, 5, 21, minute).toISOString();
  await renderRecordStatus({
    status: "in_transport",
    createdAt: getTimestamp(0),
    statusEvents: [
      { to: "awaiting_transport", at: getTimestamp(2), byName: "J. Patel", facilityId: otherFacility.id },
      {
        from: "awaiting_transport",
        to: "in_transport",
        at: getTimestamp(9),
        byName: "R. Kim",
        unitId: unit.id,
      },
    ].map((fields) => buildStatusEvent(fields)),
    notifications: [
      buildNotification({
        facilityId: otherFacility.id,
        status: "diverted",
        reply: "CT down",
        repliedAt: getTimestamp(5),
        repliedByName: "M. Osei",
      }),
    ],
  });

  expect(screen.getAllByRole("listitem").map((step) => step.props["aria-label"])).toEqual([
    "Registered, Jan 5, 21:00 · Dana Whitfield, done",
    "Awaiting transport, Jan 5, 21:02 · J. Patel, done",
    "Diverted by St. Luke’s, Jan 5, 21:05 · M. Osei · CT down, declined",
    "In transport, Jan 5, 21:09 · R. Kim · Medic 12, current step",
    "Arrived, still to come",
    "Received, still to come",
    "Discharged, still to come",
  ]);
});

test("shows a voided event as corrected, and the event before it as current", async () => {
  const correction = {
    voidedAt: new Date().toISOString(),
    voidedByName: "Sam Ortiz",
    voidReason: "Wrong tag",
  };
  await renderRecordStatus({
    status: "awaiting_transport",
    statusEvents: [
      buildStatusEvent(),
      buildStatusEvent({ from: "awaiting_transport", to: "in_transport", ...correction }),
    ],
  });

  expect(screen.getByLabelText(/^Awaiting transport.*current step$/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^In transport.*Corrected by Sam Ortiz at .*: Wrong tag, no longer counts$/),
  ).toBeOnTheScreen();
});
