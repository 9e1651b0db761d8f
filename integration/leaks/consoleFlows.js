// These flows use a browser, so that the requested URLs are those that the pages themselves build.
import { readFile } from "node:fs/promises";

import { markTag, markText } from "./markers";

const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });

/** Types `text` into `field`, submits it, and waits for the request that carries it. */
async function submitText(field, text) {
  const hasText = (request) => `${request.url()} ${request.postData()}`.includes(text.split(" ")[0]);
  const response = field.page().waitForResponse((candidate) => hasText(candidate.request()));
  await field.fill(text);
  await field.press("Enter");
  expect((await response).status()).toBe(200);
}

async function submitDialog(page, { buttonName, label, text }) {
  await getButton(page, buttonName).first().click();
  await submitText(page.getByRole("dialog").getByLabel(label), text);
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}

/** Voids the discharge of `recordId`, and searches, audits and exports. Resolves with the CSV export. */
export async function runSupervisorFlows(deployment, { incidentId, recordId }) {
  const boardPath = `/console/incidents/${incidentId}`;
  const page = await deployment.openPage("supervisor", boardPath);
  await submitText(page.getByRole("searchbox", { name: "Search tag or name" }), markTag(1));
  await page.getByText("Export", { exact: true }).click();
  const download = page.waitForEvent("download");
  await page.getByRole("link", { name: /CSV/ }).click();
  const csvBytes = await readFile(await (await download).path());
  await page.goto(`${boardPath}/hics-254`);

  await page.goto(`/console/records/${recordId}`);
  await submitDialog(page, { buttonName: "Void", label: "Reason", text: markText("correction") });

  await page.goto("/console/search");
  await submitText(page.getByLabel("Name or tag number"), markText("last name"));
  await page.goto("/console/audit");
  await submitText(page.getByLabel("Record", { exact: true }), markTag(1));
  await page.close();
  return csvBytes;
}

/** Expects one received patient, and one with a pending notification. */
export async function runFacilityDeskFlows(deployment) {
  const page = await deployment.openPage("receiver", "/console/inbox");
  await submitDialog(page, { buttonName: "Divert", label: "Another reason", text: markText("reason") });
  await submitDialog(page, { buttonName: "Patient is here", label: "Tag number", text: markTag(6) });
  await getButton(page, "Received (1)").click();
  await submitDialog(page, {
    buttonName: "Discharge",
    label: "Another disposition",
    text: markText("disposition"),
  });
  await submitText(page.getByLabel("Filter by tag or name"), markTag(1));
  await page.close();
}

export async function revokeDevice(deployment, username) {
  const page = await deployment.openPage("administrator", "/admin/devicesession/");
  await page.getByRole("row", { name: username }).getByRole("button").click();
  await page.getByText(`The device of ${username} is signed out.`).waitFor();
  await page.close();
}
