import { randomUUID } from "node:crypto";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  buildAssessment,
  buildIncident,
  buildRecord,
  buildUnit,
  buildUser,
} from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { createConflict, editRecord } from "../../../dev/testing/syncScenarios";
import RecordDetail from ".";

const unit = buildUnit();

function renderRecordDetail(record, options) {
  return renderScene(RecordDetail, {
    records: [record],
    units: [unit],
    params: { recordId: record.id },
    ...options,
  });
}

test("shows the record's fields", async () => {
  await renderRecordDetail(
    buildRecord({
      tagNumber: "T-1012",
      firstName: "Ana",
      lastName: "Reyes",
      sex: "f",
      dob: "1958-03-14",
      address: "12 Oak St",
      notes: "Takes warfarin",
      unitId: unit.id,
    }),
  );

  for (const text of [
    "T-1012",
    "Ana Reyes",
    /^Patient · Female · \d+ years$/,
    "03/14/1958",
    "12 Oak St",
    "Takes warfarin",
    "Medic 12",
    /^Created by Dana Whitfield/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("distinguishes a vital of zero from a missing one", async () => {
  await renderRecordDetail(
    buildRecord({ vitals: { hr: 0, rr: null, sbp: 90, dbp: null, spo2: null, gcs: null } }),
  );

  expect(screen.getByLabelText("Heart rate: 0")).toBeOnTheScreen();
  expect(screen.getByLabelText("Blood pressure: 90/–")).toBeOnTheScreen();
  expect(screen.getByLabelText("Respiratory rate: Not recorded")).toBeOnTheScreen();
});

test("shows only the fields and labels that suit property", async () => {
  await renderRecordDetail(buildRecord({ kind: "property", chiefComplaint: "Black, folding" }));

  expect(screen.getByLabelText("Description: Black, folding")).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
  expect(screen.queryByText("Vitals")).toBeNull();
});

test("saves a triage category with one tap", async () => {
  const record = buildRecord();
  const { server } = await renderRecordDetail(record);

  fireEvent.press(screen.getByRole("radio", { name: "Immediate" }));

  await waitFor(() => expect(server.getRecord(record.id).triage).toBe("immediate"));
  expect(screen.getByRole("radio", { name: "Immediate" })).toBeChecked();
});

test("reports a triage change that could not be stored", async () => {
  const { adapters } = await renderRecordDetail(buildRecord({ triage: "minor" }));
  adapters.database.setWriteError(new Error("SQLITE_FULL"));

  fireEvent.press(screen.getByRole("radio", { name: "Immediate" }));

  expect(await screen.findByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Minor" })).toBeChecked();
});

test("assigns a unit, and offers only those of participants", async () => {
  const record = buildRecord();
  const externalUnit = buildUnit({ name: "Medic 99", organisationId: randomUUID() });
  const user = buildUser({ partnerIds: [externalUnit.organisationId] });
  const { server } = await renderRecordDetail(record, { user, units: [unit, externalUnit] });

  await pressButton("Assign unit");
  expect(screen.queryByRole("radio", { name: "Medic 99" })).toBeNull();
  fireEvent.press(screen.getByRole("radio", { name: "Medic 12" }));

  await waitFor(() => expect(server.getRecord(record.id).unitId).toBe(unit.id));
});

test("deletes the record after confirmation", async () => {
  const { server, getCurrentRoute } = await renderRecordDetail(buildRecord());

  await pressButton("Delete record");
  await pressButton("Delete");

  await waitFor(() => expect(server.getRecords()).toEqual([]));
  expect(getCurrentRoute().name).toBe("Incident");
});

test.each([
  ["supervisor", "active", false, ["Edit", "Change unit", "Delete record"]],
  ["responder", "active", false, ["Edit", "Change unit"]],
  ["transport", "active", true, ["Edit"]],
  ["receiver", "active", true, []],
  ["supervisor", "closed", true, []],
])(
  "limits the actions of a %s in an incident that is %s",
  async (role, status, disabled, expectedActions) => {
    const user = buildUser({ roles: [role], unitId: unit.id, facilityId: randomUUID() });
    const record = buildRecord({
      createdBy: randomUUID(),
      unitId: unit.id,
      destinationFacilityId: user.facilityId,
    });
    await renderRecordDetail(record, { user, incident: buildIncident({ status }) });

    const actions = ["Edit", "Change unit", "Delete record"].filter((name) =>
      screen.queryByRole("button", { name }),
    );
    expect(actions).toEqual(expectedActions);
    expect(screen.getByRole("radio", { name: "Immediate", disabled })).toBeOnTheScreen();
  },
);

test("leads from a conflict to the conflict view", async () => {
  const record = buildRecord();
  const scene = await renderRecordDetail(record);
  await createConflict(scene, {
    record,
    localFields: { triage: "minor" },
    serverFields: { triage: "delayed" },
  });
  expect(screen.getByLabelText("Conflict")).toBeOnTheScreen();

  await pressButton("Choose what to keep");

  expect(scene.getCurrentRoute()).toMatchObject({ name: "Conflict", params: { recordId: record.id } });
});

test("words the error of a refused status change for a status change", async () => {
  const record = buildRecord();
  const scene = await renderRecordDetail(record);
  const { changeStatus } = scene.session.stores.records.getState();
  scene.server.setMode("forbidden");

  await act(() => changeStatus(record.id, { to: "discharged", disposition: "refused_care" }));

  expect(await screen.findByRole("alert", { name: /A change was not sent/ })).toHaveTextContent(
    /You cannot change this status/,
  );
});

test("leads from a refused edit to the sync queue", async () => {
  const record = buildRecord();
  const scene = await renderRecordDetail(record);
  await editRecord(scene, { record, changedFields: { triage: "minor" }, serverMode: "forbidden" });
  expect(screen.getByLabelText("Not sent")).toBeOnTheScreen();

  await pressButton("Review change");

  expect(scene.getCurrentRoute().name).toBe("SyncQueue");
});

test("leads from a removed record back to the list", async () => {
  const { getCurrentRoute } = await renderRecordDetail(buildRecord(), { records: [] });
  expect(screen.getByRole("heading", { name: "Record no longer available" })).toBeOnTheScreen();

  await pressButton("Back to records");

  expect(getCurrentRoute().name).toBe("Incident");
});

test("shows the location as coordinates", async () => {
  await renderRecordDetail(
    buildRecord({ location: { latitude: 30.267153, longitude: -97.7431, accuracy: 8 } }),
  );

  expect(screen.getByText("30.26715, -97.74310")).toBeOnTheScreen();
});

test("lists the assessments newest first, with their results and findings", async () => {
  const assessments = [
    buildAssessment({ type: "stroke", answers: { facialDroop: 1 } }),
    buildAssessment({ type: "trauma", answers: { gcs: 9 } }),
  ];
  await renderRecordDetail(buildRecord({ assessments }));

  const [traumaCard, strokeCard] = screen.getAllByTestId("assessment-card");
  expect(traumaCard).toHaveTextContent(/Trauma assessment.*Positive.*Low GCS.*GCS 9/);
  expect(strokeCard).toHaveTextContent(/Signs present, onset unknown.*Facial droop/);
});
