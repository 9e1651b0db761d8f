import { randomUUID } from "node:crypto";

import { SERVER_URL } from "../../support/environment.js";
import { getButton } from "../../support/screens.js";
import { submitLoginForm } from "../../support/signIn.js";
import { captureState, PHONE_SIZES } from "../captureState.js";
import { FACILITY_NAME } from "./organisation.js";

/** Returns the options of captureState for phones that are `height` dp tall. */
export function buildHeightOptions(height) {
  return { sizes: PHONE_SIZES.map(({ width }) => ({ width, height })) };
}

// These show the whole of a scrolling screen.
export const FULL_HEIGHT = buildHeightOptions(1200);
export const LONG_LIST = buildHeightOptions(1800);

export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

/** Captures the open sheet, and closes it. */
export async function captureSheet(page, name, options) {
  await captureState(page, name, options);
  await getButton(page.getByRole("dialog"), "Close").click();
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Resolves with the id of the report. */
export async function reportArrival(receiverApi, incident, tagNumber) {
  const report = { id: randomUUID(), tagNumber, reportedAt: new Date() };
  await receiverApi.sendRequest("POST", `/incidents/${incident.id}/arrival-reports`, report);
  return report.id;
}

export function stateCapacity(receiverApi, incident) {
  const capacity = { immediate: 1, delayed: 12, minor: 120, statedAt: new Date() };
  return receiverApi.sendRequest("PUT", `/incidents/${incident.id}/capacity`, capacity);
}

/** Notifies the receiver's facility of the record that the detail screen shows. */
export async function notifyFacility(page) {
  await pressButtons(page, "Notify");
  await page.getByRole("radio", { name: FACILITY_NAME }).click();
  await pressButtons(page, `Send to ${FACILITY_NAME}`);
}

/** Voids the latest status event of `record` in the console, as the supervisor `account`. */
export async function voidStatus(page, account, record) {
  const consolePage = await page.context().browser().newPage();
  await consolePage.goto(`${SERVER_URL}/console/records/${record.id}`);
  await submitLoginForm(consolePage, account);
  await pressButtons(consolePage, "Void");
  await consolePage.getByLabel("Reason").fill("The crew loaded a different patient");
  await pressButtons(consolePage, "Void status");
  await consolePage.getByText("The crew loaded a different patient").first().waitFor();
  await consolePage.close();
}
