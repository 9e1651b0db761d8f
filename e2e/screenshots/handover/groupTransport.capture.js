import { setCameraPermission, showBarcode } from "../../support/camera.js";
import { getButton, setAirplaneMode } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { refuseWrites, replaceResponses } from "../responses.js";
import { captureSheet, FULL_HEIGHT, pressButtons, waitForText } from "./actions.js";
import { test } from "./fixtures.js";

const selectAll = (page) => page.getByRole("checkbox", { name: "Select all (3)" }).click();

test("a group's departure", async ({ page, createPatient, sendPatient, openApp }) => {
  await sendPatient(await createPatient("T-2001"));
  await sendPatient(await createPatient("T-2002", { triage: "delayed" }));
  await createPatient("T-2003", { triage: "minor" });
  await openApp("supervisor");
  await setCameraPermission(page, "granted");
  await pressButtons(page, "Group", "Scan tags");
  await showBarcode(page, "T-2001");
  await waitForText(page, "T-2001 added");
  await captureState(page, "group-scan");

  await pressButtons(page, "Show list");
  await captureState(page, "group-list");

  await selectAll(page);
  await pressButtons(page, "Notify");
  await page.getByRole("radio", { name: "Westmoreland" }).click();
  await captureSheet(page, "group-notify");

  await pressButtons(page, "Depart");
  await captureState(page, "group-depart");

  await setAirplaneMode(page, true);
  await pressButtons(page, "Mark 2 picked up");
  await waitForText(page, "2 not sent yet");
  await captureState(page, "group-result-offline");
});

test("a crew without records", async ({ page, openApp }) => {
  await openApp("transport");
  await pressButtons(page, "Group");
  await waitForText(page, "Nobody to move");
  await captureState(page, "group-empty");
});

test("a group's reception", async ({ page, createPatient, sendPatient, openApp }) => {
  await openApp("receiver");
  await pressButtons(page, "Group");
  await waitForText(page, "Nobody to confirm or receive");
  await captureState(page, "group-receiver-empty");

  await sendPatient(await createPatient("T-2001"), { status: "arrived" });
  await sendPatient(await createPatient("T-2002", { triage: "delayed" }), { status: "arrived" });
  await sendPatient(await createPatient("T-2003", { triage: "minor" }));
  await selectAll(page);
  await captureState(page, "group-receiver-list");

  await pressButtons(page, "Confirm");
  await captureSheet(page, "group-receiver-confirm");

  await pressButtons(page, "Receive");
  await captureState(page, "group-receiver-receive");

  await pressButtons(page, "Receive 2");
  await waitForText(page, "All sent.");
  await captureState(page, "group-receiver-result");
});

test("a group's refused departure", async ({ page, createPatient, sendPatient, openApp }) => {
  for (const tagNumber of ["T-2001", "T-2002", "T-2003"]) await sendPatient(await createPatient(tagNumber));
  await openApp("transport");
  await refuseWrites(page, "/records/*/status-events", "permission_denied");
  await pressButtons(page, "Group");
  await selectAll(page);
  await pressButtons(page, "Depart", "Mark 3 picked up", "Acknowledge all 3 refusals");
  await waitForText(page, "3 not accepted");
  await captureState(page, "group-result-refused");
});

/** Scanning also selects the records that the list omits because they can take no action. */
async function scanTags(page, tagNumbers) {
  await pressButtons(page, "Group", "Scan tags");
  for (const tagNumber of tagNumbers) {
    await showBarcode(page, tagNumber);
    await waitForText(page, `${tagNumber} added`);
  }
}

test("a supervisor's skipped records", async ({
  page,
  api,
  receiverApi,
  createPatient,
  sendPatient,
  openApp,
}) => {
  const tagNumbers = ["T-2001", "T-2002", "T-2003", "T-2004", "T-2005", "T-2006"];
  const [, awaiting, departed, arrived, received, released] = await Promise.all(
    tagNumbers.map((tagNumber) => createPatient(tagNumber)),
  );
  await sendPatient(awaiting);
  await sendPatient(departed, { status: "in_transport" });
  await sendPatient(arrived, { status: "arrived" });
  await sendPatient(received, { status: "arrived" });
  await receiverApi.createStatusEvent(received.id, { from: "arrived", to: "received" });
  await api.createStatusEvent(released.id, { from: "registered", to: "discharged", disposition: "Home" });
  await openApp("supervisor");
  await scanTags(page, tagNumbers);

  for (const action of ["Notify", "Depart", "Arrive"]) {
    await pressButtons(page, action);
    await captureSheet(page, `group-skipped-${action.toLowerCase()}`, FULL_HEIGHT);
  }
});

test("a receiver's skipped records", async ({
  page,
  api,
  receiverApi,
  createPatient,
  sendPatient,
  openApp,
}) => {
  const { facilityId } = receiverApi.profile;
  const otherIncident = await api.createIncident({ name: "Riverside warehouse fire" });
  await sendPatient(await createPatient("T-2001"));
  const notification = await sendPatient(await createPatient("T-2002"));
  await receiverApi.replyToNotification(notification.id, { status: "confirmed" });
  const { id } = await createPatient("T-2003");
  await api.createStatusEvent(id, { from: "registered", to: "awaiting_transport", facilityId });
  await sendPatient(await createPatient("T-2004", { incidentId: otherIncident.id }));
  await api.sendRequest("POST", `/incidents/${otherIncident.id}/close`, {});
  await openApp("receiver");
  await waitForText(page, "From closed incidents");
  await scanTags(page, ["T-2001", "T-2002", "T-2003", "T-2004"]);
  await pressButtons(page, "Confirm");
  await captureSheet(page, "group-skipped-confirm", FULL_HEIGHT);
});

test("a crew's skipped record of another unit", async ({
  page,
  api,
  createPatient,
  sendPatient,
  openApp,
}) => {
  const { unitId } = await sendPatient(await createPatient("T-2001"));
  await createPatient("T-2002");
  await openApp("supervisor");
  await replaceResponses(page, { "/me": { json: { ...api.profile, roles: ["transport"], unitId } } });
  await getButton(page, "New record").waitFor({ state: "hidden" });
  await scanTags(page, ["T-2001", "T-2002"]);
  await pressButtons(page, "Notify");
  await waitForText(page, "not assigned to you");
  await captureSheet(page, "group-skipped-forbidden", FULL_HEIGHT);
});
