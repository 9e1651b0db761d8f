import { expect, test } from "./support/fixtures.js";
import {
  createRecord,
  getButton,
  getRecordRow,
  getTab,
  getVisibleText,
  setAirplaneMode,
} from "./support/screens.js";

test("a summary count opens exactly its records, whatever was searched before", async ({
  api,
  incident,
  openDevice,
}) => {
  for (const fields of [
    { tagNumber: "T-1", triage: "immediate" },
    { tagNumber: "T-2", triage: "minor" },
    { tagNumber: "T-3", triage: "immediate", kind: "pet" },
  ]) {
    await api.createRecord({ incidentId: incident.id, ...fields });
  }
  const supervisor = await openDevice("supervisor");
  await supervisor.getByLabel("Search tag or name").fill("T-2");

  await getTab(supervisor, "Summary").click();
  await getButton(supervisor, "Immediate: 1").click();

  await expect(getRecordRow(supervisor, "T-")).toHaveText([/T-1/]);
});

test("a closed incident is read-only, and reopening it uploads the refused record", async ({
  api,
  incident,
  openDevice,
}) => {
  const getStatus = async () =>
    (await api.sendRequest("GET", "/incidents")).find(({ id }) => id === incident.id).status;
  await api.createRecord({ incidentId: incident.id, tagNumber: "T-1", firstName: "Ana" });
  const supervisor = await openDevice("supervisor");
  const responder = await openDevice("responder");
  await setAirplaneMode(responder, true);
  await createRecord(responder, { "Tag number": "T-2", Triage: "Delayed" });

  await getTab(supervisor, "Summary").click();
  await getButton(supervisor, "Close incident").click();
  await expect(supervisor.getByRole("dialog")).toContainText(/1 person still on scene.*T-1 · Ana/);
  await getButton(supervisor, "Close for everyone").click();
  await expect.poll(getStatus).toBe("closed");

  await setAirplaneMode(responder, false);
  await expect(getButton(responder, "New record")).toBeHidden();
  await getRecordRow(responder, "T-2").click();
  await expect(getVisibleText(responder, "This change is sent if a supervisor reopens it.")).toBeVisible();
  await expect(getButton(responder, "Edit")).toBeHidden();

  await getButton(supervisor, "Reopen incident").click();
  await getButton(supervisor, "Reopen for everyone").click();

  await expect(getButton(responder, "Edit")).toBeVisible();
  await expect(getButton(supervisor, "Delayed: 1")).toBeVisible();
});
