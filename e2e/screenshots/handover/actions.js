import { randomUUID } from "node:crypto";

import { getButton } from "../../support/screens.js";
import { captureState } from "../captureState.js";

/** The options of captureState that show the whole of a scrolling screen. */
export const FULL_HEIGHT = {
  sizes: [
    { width: 320, height: 1200 },
    { width: 390, height: 1200 },
  ],
};

export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

/** Captures the open sheet, and closes it. */
export async function captureSheet(page, name) {
  await captureState(page, name);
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
