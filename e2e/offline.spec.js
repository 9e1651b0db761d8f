import { SERVER_URL } from "./support/environment.js";
import { expect, test } from "./support/fixtures.js";
import { expectImageDecoded, takePhoto } from "./support/photos.js";
import {
  createRecord,
  editRecord,
  getButton,
  getRecordRow,
  getVisibleText,
  setAirplaneMode,
} from "./support/screens.js";

test("acceptance check 2: a record and a photo from airplane mode reach the supervisor within 30 s of reconnecting", async ({
  openDevice,
}) => {
  const responder = await openDevice("responder");
  const supervisor = await openDevice("supervisor");
  await setAirplaneMode(responder, true);

  await createRecord(responder, { "Tag number": "T-2001", Triage: "Delayed" });
  await getRecordRow(responder, "T-2001").click();
  await takePhoto(responder, "ECG");
  await getButton(responder, "Back").click();
  await expect(getVisibleText(responder, "Offline · 2 changes waiting")).toBeVisible();
  await expect(getRecordRow(supervisor, "T-2001")).toBeHidden();
  await setAirplaneMode(responder, false);

  await expect(getRecordRow(supervisor, "T-2001")).toBeVisible({ timeout: 30_000 });
  await expect(getVisibleText(responder, /changes? waiting/)).toBeHidden();
  await getRecordRow(supervisor, "T-2001").click();
  await expectImageDecoded(getButton(supervisor, "Photo 1 of 1, ECG"), 200);
});

test("acceptance check 11: the second device to upload an offline edit shows the conflict view", async ({
  api,
  incident,
  openDevice,
}) => {
  await api.createRecord({ incidentId: incident.id, tagNumber: "T-1001", chiefComplaint: "Leg pain" });
  const firstDevice = await openDevice("responder");
  const secondDevice = await openDevice("responder2");
  for (const [device, chiefComplaint] of [
    [firstDevice, "Open fracture"],
    [secondDevice, "Crush injury"],
  ]) {
    await getRecordRow(device, "T-1001").click();
    await setAirplaneMode(device, true);
    await editRecord(device, { "Chief complaint": chiefComplaint });
  }

  await setAirplaneMode(firstDevice, false);
  await expect.poll(() => api.listRecords(incident.id)).toMatchObject([{ version: 2 }]);
  await setAirplaneMode(secondDevice, false);
  await getButton(secondDevice, "Choose what to keep").click();

  await expect(secondDevice.getByRole("radio", { name: "Yours: Crush injury" })).toBeVisible();
  await expect(secondDevice.getByRole("radio", { name: "Theirs: Open fracture" })).toBeVisible();
  expect(await api.listRecords(incident.id)).toMatchObject([{ chiefComplaint: "Open fracture" }]);
});

test("a cold start with the server unreachable opens the last incident with its unsent records", async ({
  api,
  incident,
  openDevice,
}) => {
  await api.createRecord({ incidentId: incident.id, tagNumber: "T-1001" });
  const responder = await openDevice("responder");
  await expect(getRecordRow(responder, "T-1001")).toBeVisible();
  // Airplane mode would also block the preview's own files, which a phone has installed.
  await responder.context().route(`${SERVER_URL}/**`, (route) => route.abort());
  await createRecord(responder, { "Tag number": "T-1002" });

  await responder.reload();

  await expect(responder.getByRole("heading", { name: incident.name })).toBeVisible();
  await expect(getRecordRow(responder, "T-1001")).toBeVisible();
  await expect(getRecordRow(responder, "T-1002")).toBeVisible();
  await expect(getVisibleText(responder, "Offline · 1 change waiting")).toBeVisible();
});
