import { randomUUID } from "node:crypto";

import { act, fireEvent, screen, userEvent, waitFor, within } from "@testing-library/react-native";

import {
  buildAssessment,
  buildFacility,
  buildIncident,
  buildNotification,
  buildRecord,
  buildUnit,
  buildUser,
} from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import FacilityInbox from ".";

const facility = buildFacility();
const otherFacility = buildFacility({ id: randomUUID(), name: "Northside" });
const receiver = buildUser({ roles: ["receiver"], facilityId: facility.id });
const supervisor = buildUser({ roles: ["supervisor"] });
const ACTION_NAME = /^(Confirm|Divert|Receive|Discharge)$/;

function buildNotifiedRecord(recordFields, notificationFields) {
  const record = buildRecord({
    tagNumber: "T-1012",
    status: "in_transport",
    destinationFacilityId: facility.id,
    ...recordFields,
  });
  const { id: recordId, incidentId, triage, destinationFacilityId: facilityId } = record;
  const notification = buildNotification({ recordId, incidentId, triage, facilityId, ...notificationFields });
  return { ...record, notifications: [notification] };
}

function renderInbox(options) {
  return renderScene(FacilityInbox, {
    user: receiver,
    facilities: [facility, otherFacility],
    ...options,
  });
}

const getCardContainers = () => screen.getAllByTestId("inbox-item");

async function waitForStableLayout() {
  await waitFor(() => expect(getCardContainers()[0]).toHaveProp("pointerEvents", "auto"));
}

async function pressCardButton(name) {
  await waitForStableLayout();
  await pressButton(name);
}

async function openSection(name) {
  await userEvent.press(await screen.findByRole("tab", { name }));
}

test.each([
  ["No incoming patients", {}],
  ["Inbox not downloaded yet", { initialServerMode: "offline" }],
  ["No facility assigned", { user: { ...receiver, facilityId: null } }],
])("shows the state: %s", async (title, options) => {
  await renderInbox(options);

  expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
});

test("shows the complaint, countdown and unit, and both triage categories if they differ", async () => {
  const unit = buildUnit();
  const record = buildNotifiedRecord(
    { triage: "immediate", chiefComplaint: "Chest pain", unitId: unit.id },
    { triage: "delayed", etaMinutes: 8 },
  );
  await renderInbox({ records: [record], units: [unit] });

  const card = within(await screen.findByTestId("inbox-card"));
  expect(card.getByRole("button", { name: "Immediate, T-1012, Chest pain, Due in 8 min" })).toBeOnTheScreen();
  expect(card.getByText("Notified as Delayed")).toBeOnTheScreen();
  expect(card.getByText("Medic 12")).toBeOnTheScreen();
});

test("opens the findings from an assessment's badge", async () => {
  const assessment = buildAssessment({ type: "trauma", answers: { gcs: 9 } });
  await renderInbox({
    records: [buildNotifiedRecord({ assessments: [assessment] }, { assessmentIds: [assessment.id] })],
  });

  await pressCardButton("Show findings: Trauma positive");

  expect(await screen.findByTestId("assessment-card")).toHaveTextContent(/GCS 9/);
});

test("confirms a patient", async () => {
  const record = buildNotifiedRecord();
  const { server } = await renderInbox({ records: [record] });

  await pressCardButton("Confirm");
  await waitFor(() =>
    expect(server.getRecord(record.id)).toMatchObject({ notifications: [{ status: "confirmed" }] }),
  );
});

test("diverts a confirmed patient with a reason", async () => {
  const record = buildNotifiedRecord({}, { status: "confirmed", repliedAt: new Date().toISOString() });
  const { server } = await renderInbox({ records: [record] });

  await pressCardButton("Divert");
  await userEvent.press(await screen.findByRole("radio", { name: "CT down" }));
  await pressButton("Divert patient");

  await waitFor(() =>
    expect(server.getRecord(record.id)).toMatchObject({
      notifications: [{ status: "diverted", reply: "CT down" }],
    }),
  );
  expect(await screen.findByText("Diverted: CT down")).toBeOnTheScreen();
});

test("receives an arrived patient, then discharges them with a disposition", async () => {
  const record = buildNotifiedRecord({ status: "arrived" });
  const { server } = await renderInbox({ records: [record] });

  await openSection("Arrived (1)");
  await pressCardButton("Receive");
  await openSection("Received (1)");
  await pressCardButton("Discharge");
  await userEvent.press(await screen.findByRole("radio", { name: "Admitted" }));
  await pressButton("Discharge patient");

  await waitFor(() =>
    expect(server.getRecord(record.id)).toMatchObject({
      statusEvents: [{ to: "received" }, { to: "discharged", disposition: "admitted" }],
    }),
  );
});

test("lists a patient who was routed without a notification", async () => {
  await renderInbox({
    records: [buildRecord({ status: "in_transport", destinationFacilityId: facility.id })],
  });

  expect(await screen.findByText("No notification")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: ACTION_NAME })).toBeNull();
});

test("lists a redirected patient as no longer coming", async () => {
  const record = buildNotifiedRecord(
    { destinationFacilityId: otherFacility.id },
    {
      facilityId: facility.id,
      status: "cancelled",
      cancellationReason: "redirected",
      cancelledAt: new Date().toISOString(),
    },
  );
  await renderInbox({ records: [record] });

  expect(await screen.findByTestId("former-notification")).toHaveTextContent(
    /T-1012.*Going to another facility/,
  );
  expect(screen.queryByTestId("inbox-card")).toBeNull();
});

test("lists the patients of several incidents with the incidents' names", async () => {
  const otherIncident = buildIncident({ id: randomUUID(), name: "Riverside festival" });
  await renderInbox({
    incidents: [buildIncident(), otherIncident],
    records: [buildNotifiedRecord(), buildNotifiedRecord({ incidentId: otherIncident.id })],
  });

  expect(await screen.findByText("Riverside festival")).toBeOnTheScreen();
  expect(screen.getByText("I-35 bus collision")).toBeOnTheScreen();
});

describe.each([
  [
    "a closed incident",
    { incident: buildIncident({ status: "closed", closedAt: new Date().toISOString() }) },
  ],
  ["a supervisor", { user: supervisor }],
])("for %s", (_description, options) => {
  test.each([
    ["in_transport", /^Incoming/],
    ["arrived", /^Arrived/],
    ["received", /^Received/],
  ])("offers no action in status %s", async (status, sectionName) => {
    await renderInbox({ records: [buildNotifiedRecord({ status })], ...options });

    await openSection(sectionName);

    expect(await screen.findByTestId("inbox-card")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: ACTION_NAME })).toBeNull();
  });
});

test("lists a record of a closed incident under its own header, without counting it", async () => {
  const incident = buildIncident({ status: "closed", closedAt: new Date().toISOString() });
  await renderInbox({ incident, records: [buildNotifiedRecord()] });

  expect(await screen.findByText("From closed incidents")).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Incoming (0)" })).toBeOnTheScreen();
});

test("filters a supervisor's inbox by facility", async () => {
  const otherRecord = buildNotifiedRecord({ tagNumber: "T-2000", destinationFacilityId: otherFacility.id });
  await renderInbox({ user: supervisor, records: [buildNotifiedRecord(), otherRecord] });

  await pressButton("Facility, All facilities");
  await userEvent.press(await screen.findByRole("radio", { name: "Northside" }));

  expect(screen.getByTestId("inbox-card")).toHaveTextContent(/T-2000/);
});

test("ignores a tap just after a banner shifts the list", async () => {
  await renderInbox({ records: [buildNotifiedRecord()] });
  await waitForStableLayout();

  fireEvent(screen.getByTestId("inbox-list"), "layout", {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
  await userEvent.press(screen.getByLabelText("Divert"));

  expect(screen.queryByRole("button", { name: "Divert patient" })).toBeNull();
});

test("blocks touches on a card that has just replaced another", async () => {
  const records = ["T-1", "T-2"].map((tagNumber) => buildNotifiedRecord({ tagNumber }));
  const { session } = await renderInbox({ records });
  await waitForStableLayout();

  act(() => session.stores.inbox.setState((state) => ({ records: state.records.slice(1) })));

  expect(getCardContainers()[0]).toHaveProp("pointerEvents", "none");
  await waitForStableLayout();
});

test.each([
  ["receiver", true, receiver],
  ["supervisor", false, supervisor],
])("sets the wake lock of a %s to %s", async (_role, expectedIsActive, user) => {
  const { adapters } = await renderInbox({ user });

  expect(adapters.keepAwake.isActive()).toBe(expectedIsActive);
});
