import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "../../../dev/launcher/processes.mjs";
import { SERVER_URL } from "../../support/environment.js";
import { getButton } from "../../support/screens.js";
import { stateCapacity, waitForText } from "../handover/actions.js";
import { test as base } from "../handover/fixtures.js";
import { captureDialog, capturePage, makeSessionIdle, signInToConsole } from "./actions.js";

const IMAGE_PATH = path.join(ROOT_DIRECTORY, "src/assets/images/icon.png");

const test = base.extend({
  baseURL: SERVER_URL,

  /** `populateIncident()` adds three patients, a capacity that they exceed, and a walk-in with the tag W-2210. */
  populateIncident: async ({ request, api, receiverApi, incident, createPatient, sendPatient }, provide) => {
    await provide(async () => {
      const record = await createPatient("TX-2027-000104857");
      await request.post("/photos", {
        headers: { Authorization: `Bearer ${api.accessToken}` },
        multipart: {
          id: randomUUID(),
          recordId: record.id,
          caption: "Wristband",
          file: createReadStream(IMAGE_PATH),
        },
        failOnStatusCode: true,
      });
      await sendPatient(record, { etaMinutes: 0 });
      await sendPatient(await createPatient("T-1002", { triage: "delayed" }), { status: "in_transport" });
      await sendPatient(await createPatient("T-1003"), { status: "arrived" });
      await stateCapacity(receiverApi, incident);
      const report = { id: randomUUID(), tagNumber: "W-2210" };
      await receiverApi.sendRequest("POST", `/incidents/${incident.id}/arrival-reports`, report);
    });
  },
});

test("facility desk", async ({ page, accounts, populateIncident }) => {
  await signInToConsole(page, { account: accounts.receiver });
  await capturePage(page, "desk-empty");
  await captureDialog(getButton(page, "Set capacity"), "desk-capacity");
  await captureDialog(getButton(page, "Patient is here"), "desk-walk-in");

  await populateIncident();
  await waitForText(page, "W-2210");
  await capturePage(page, "desk-alert", { fullPage: false });
  await getButton(page, "Dismiss alert").click();
  await captureDialog(getButton(page, "Divert"), "desk-divert");
  await captureDialog(getButton(page, "Details"), "desk-details");
  await getButton(page, "Details").first().click();
  await captureDialog(getButton(page, "Enlarge photo 1"), "desk-photo");
  await page.keyboard.press("Escape");

  await getButton(page, "Arrived (1)").click();
  await getButton(page, "Receive").click();
  await getButton(page, "Received (1)").click();
  await captureDialog(getButton(page, "Discharge"), "desk-discharge");
  await makeSessionIdle(page);
  await capturePage(page, "desk-idle");
});

test("incident board", async ({ page, accounts, incident, populateIncident }) => {
  await signInToConsole(page, { account: accounts.supervisor });
  await page.getByRole("link", { name: incident.name }).click();
  await capturePage(page, "board-empty");

  await populateIncident();
  await waitForText(page, "W-2210");
  await getButton(page, "Export").click();
  await capturePage(page, "board-export-menu");
  await makeSessionIdle(page);
  await capturePage(page, "board-idle");
});
