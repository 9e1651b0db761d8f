import { openApiSession } from "../dev/launcher/apiSession.mjs";
import { createUniqueTag } from "./support/createUniqueTag.js";
import { SERVER_URL } from "./support/environment.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getRecordRow, getVisibleText, setAirplaneMode } from "./support/screens.js";

// If a request is already held, the next one starts up to 25 s later.
const waitForHeldFeedRequest = (page) => page.waitForRequest(/\/records\?.*wait=true/, { timeout: 60_000 });

test("a held feed request delivers another phone's entry", async ({ api, incident, openDevice }) => {
  const page = await openDevice("responder");
  const heldRequest = await waitForHeldFeedRequest(page);

  const { id } = await api.createRecord({ incidentId: incident.id, tagNumber: "T-1001" });

  await expect(getRecordRow(page, "T-1001")).toBeVisible();
  expect(await (await heldRequest.response()).json()).toMatchObject({ records: [{ id }] });
});

test("losing the signal shows during a held feed request", async ({ openDevice }) => {
  const page = await openDevice("responder");
  await waitForHeldFeedRequest(page);

  await setAirplaneMode(page, true);

  await expect(getVisibleText(page, /^Offline$/)).toBeVisible();
});

test("a diversion reaches its sender on another screen and stays until acknowledged", async ({
  api,
  incident,
  openDevice,
}) => {
  const senderApi = await openApiSession({ serverUrl: SERVER_URL, username: "responder2" });
  const receiverApi = await openApiSession({ serverUrl: SERVER_URL, username: "receiver" });
  const { id: recordId, tagNumber } = await api.createRecord({
    incidentId: incident.id,
    tagNumber: createUniqueTag(),
  });
  const notification = await senderApi.sendNotification({
    recordId,
    facilityId: receiverApi.profile.facilityId,
  });
  const page = await openDevice("responder2");
  await waitForHeldFeedRequest(page);
  await getButton(page, "New record").click();

  await receiverApi.replyToNotification(notification.id, { status: "diverted", reply: "CT down" });

  const banner = page.getByTestId("alert-banner").filter({ hasText: `${tagNumber} · CT down` });
  await expect(banner).toContainText("Diverted by");
  await page.reload();
  await expect(banner).toBeVisible();
  await getButton(page, "Acknowledge alert").click();
  await expect(banner).toBeHidden();
});
