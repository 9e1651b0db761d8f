import { randomUUID } from "node:crypto";

import { act, screen, waitFor } from "@testing-library/react-native";

import {
  buildArrivalReport,
  buildFacility,
  buildIncident,
  buildRecord,
  buildUser,
} from "../../../dev/testing/builders";
import { corruptRows } from "../../../dev/testing/deviceDatabase";
import { startServerAndDevice } from "../../../dev/testing/devices";
import { buildCapture } from "../../../dev/testing/photoScenarios";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { createConflict, editRecord, runSync } from "../../../dev/testing/syncScenarios";
import SyncQueue from ".";

const record = buildRecord({ tagNumber: "T-1003", firstName: "Tom" });
const report = buildArrivalReport({ tagNumber: "T-8" });

async function renderUnsentEdit(serverMode, options) {
  const scene = await renderScene(SyncQueue, { records: [record], ...options });
  await editRecord(scene, { record, changedFields: { triage: "minor" }, serverMode });
  return scene;
}

test.each([
  ["offline", /server could not be reached/, "Retry now"],
  ["forbidden", /do not have permission/, "Retry"],
])("explains and retries an edit made while the server is %s", async (serverMode, expectedError, action) => {
  const { server } = await renderUnsentEdit(serverMode);
  expect(screen.getByText("T-1003 · Tom")).toBeOnTheScreen();
  expect(screen.getByText(expectedError)).toBeOnTheScreen();

  server.setMode("normal");
  await pressButton(action);

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
  expect(server.getRecord(record.id).triage).toBe("minor");
});

test("opens the editor for an unsent edit", async () => {
  const { getCurrentRoute } = await renderUnsentEdit("forbidden");

  await pressButton("Edit");

  expect(getCurrentRoute()).toMatchObject({ name: "RecordEditor", params: { recordId: record.id } });
});

test("discards an item after confirmation", async () => {
  const { session } = await renderUnsentEdit("forbidden");

  await pressButton("Discard");
  await pressButton("Discard change");

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
  expect(session.stores.records.getState().recordsById.get(record.id).triage).toBe("none");
});

describe("a corrupt item", () => {
  async function renderCorruptItem() {
    const { device } = await startServerAndDevice({ records: [record] });
    await device.changeStatus(record.id, { to: "discharged", disposition: "refused_care" });
    await device.session.close();
    await corruptRows(device, "outbox");
    await renderScene(SyncQueue, { records: [record], adapters: device.adapters });
  }

  test("names its record and the reason, and offers only to discard it", async () => {
    await renderCorruptItem();

    expect(screen.getByTestId("outbox-item")).toHaveTextContent(
      /T-1003 · TomStatus change · nowThis change is damaged on this phone.*\.Discard$/,
    );
  });

  test("leaves the queue when the user discards it", async () => {
    await renderCorruptItem();

    await pressButton("Discard");
    await pressButton("Discard change");

    expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
  });
});

test("leads from a conflict to the conflict view", async () => {
  const scene = await renderScene(SyncQueue, { records: [record] });
  await createConflict(scene, {
    record,
    localFields: { triage: "minor" },
    serverFields: { triage: "delayed" },
  });
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();

  await pressButton("Choose what to keep");

  expect(scene.getCurrentRoute()).toMatchObject({ name: "Conflict", params: { recordId: record.id } });
});

test("switches to the incident of an item that is not in the open one", async () => {
  const otherIncident = buildIncident({ id: randomUUID() });
  const { session, getCurrentRoute } = await renderUnsentEdit("forbidden", {
    incidents: [buildIncident(), otherIncident],
  });
  await act(() => session.stores.records.getState().openIncident(otherIncident.id));

  await pressButton("Switch to this incident");

  await waitFor(() => expect(getCurrentRoute().name).toBe("Incident"));
  expect(session.stores.records.getState().incidentId).toBe(record.incidentId);
});

test.each([
  ["Record deleted", "T-1003 · Tom", ({ records }) => records.getState().deleteRecord(record.id)],
  [
    "Unit assignment",
    "T-1003 · Tom",
    ({ records }) => records.getState().assignUnit(record.id, randomUUID()),
  ],
  [
    "New incident",
    "Flood",
    ({ directory }) =>
      directory.getState().createIncident({ name: "Flood", type: "other", locationText: "" }),
  ],
])("describes an item as %s", async (expectedChange, expectedSubject, saveChange) => {
  const user = buildUser({ roles: ["supervisor"] });
  const { session, server } = await renderScene(SyncQueue, { user, records: [record] });
  server.setMode("offline");

  await act(() => saveChange(session.stores));

  expect(await screen.findByText(`${expectedChange} · now`)).toBeOnTheScreen();
  expect(screen.getByText(expectedSubject)).toBeOnTheScreen();
});

test("names a photo by its caption, and words its error for a photo", async () => {
  const scene = await renderScene(SyncQueue, { records: [record] });
  scene.server.setInterceptor(() => ({ status: 413, body: { code: "payload_too_large", message: "" } }));

  await act(() => scene.session.stores.records.getState().addPhoto(record.id, buildCapture("ECG")));
  await runSync(scene);

  expect(screen.getByTestId("outbox-item")).toHaveTextContent(/Photo · now.*ECG.*The photo is too large/);
});

test("offers only to discard a photo whose file is missing", async () => {
  const scene = await renderScene(SyncQueue, { records: [record] });
  const { files } = scene.adapters;
  scene.server.setMode("offline");
  await act(() => scene.session.stores.records.getState().addPhoto(record.id, buildCapture("ECG")));
  await Promise.all(files.getAllPaths().map((path) => files.deleteFile(path)));

  await runSync(scene);

  expect(screen.getByTestId("outbox-item")).toHaveTextContent(/no longer on this phone.*\.Discard$/);
});

test("names the facility of a refused notification and the cause", async () => {
  const facility = buildFacility();
  const scene = await renderScene(SyncQueue, { records: [record], facilities: [facility] });
  const { notifyFacility } = scene.session.stores.records.getState();
  scene.server.addRecord({ ...record, status: "arrived" });

  await act(() => notifyFacility(record.id, { facilityId: facility.id, etaMinutes: 10 }));
  await runSync(scene);

  expect(screen.getByText("Mercy General")).toBeOnTheScreen();
  expect(screen.getByText(/not notified: the patient has already arrived/)).toBeOnTheScreen();
});

test("describes an unsent discharge and closure", async () => {
  const { server, session } = await renderScene(SyncQueue, { records: [record] });
  const { records, directory } = session.stores;
  server.setMode("offline");

  await act(() =>
    records.getState().changeStatus(record.id, { to: "discharged", disposition: "refused_care" }),
  );
  await act(() => directory.getState().closeIncident(record.incidentId));

  expect(screen.getByText("Discharged · Refused care")).toBeOnTheScreen();
  expect(screen.getByText(/^Close incident/)).toBeOnTheScreen();
});

test("describes an unsent capacity statement", async () => {
  const user = buildUser({ roles: ["receiver"], facilityId: randomUUID() });
  const { server, session } = await renderScene(SyncQueue, { user });
  const { stateCapacity } = session.stores.directory.getState();
  server.setMode("offline");

  await act(() => stateCapacity(record.incidentId, { immediate: 3, delayed: 5, minor: 20 }));

  expect(screen.getByTestId("outbox-item")).toHaveTextContent(
    /I-35 bus collision.*Capacity · now.*3 immediate · 5 delayed · 20 minor/,
  );
});

test.each([
  [/Walk-in report · now.*T-7/, (actions) => actions.reportArrival(record.incidentId, "T-7")],
  [/Walk-in decision · now.*T-8 · Dismissed/, (actions) => actions.dismissArrival(report.id)],
])("describes an arrival item as %s", async (expectedText, saveChange) => {
  const { server, session } = await renderScene(SyncQueue, {
    user: buildUser({ roles: ["receiver", "supervisor"], facilityId: report.facilityId }),
    incident: buildIncident({ arrivalReports: [report] }),
  });
  server.setMode("offline");

  await act(() => saveChange(session.stores.records.getState()));

  expect(screen.getByTestId("outbox-item")).toHaveTextContent(expectedText);
});
