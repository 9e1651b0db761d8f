import { showBarcode } from "../support/camera.js";
import { expect, test } from "../support/fixtures.js";
import { getButton, getRadio, getRecordRow, openIncident, setAirplaneMode } from "../support/screens.js";
import { signIn } from "../support/signIn.js";
import { captureState } from "./captureState.js";

/** `click()` would wait for a button that disappears with the last alert, and `evaluateAll` does not. */
function acknowledgeAlerts(button) {
  return expect(async () => {
    await button.evaluateAll((elements) => elements[0]?.click());
    expect(await button.count()).toBe(0);
  }).toPass();
}

test("the demo data, for the README", async ({ page }) => {
  await page.addLocatorHandler(getButton(page, "Acknowledge alert"), acknowledgeAlerts);
  await page.goto("/");
  await signIn(page, "supervisor");
  await getButton(page, "Not now").click();
  await openIncident(page, "I-35 bus collision");
  await expect(getRecordRow(page, "T-1012")).toBeVisible();
  await captureState(page, "record-list");

  await getRecordRow(page, "T-1012").click();
  await captureState(page, "record");
  await getButton(page, "Show history").click();
  await captureState(page, "record-history");
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();

  await getButton(page, "Scan").click();
  await getRadio(page, "Rapid triage").click();
  // Offline, the new record does not join the demo data.
  await setAirplaneMode(page, true);
  await showBarcode(page, "T-1147");
  await getButton(page, "Delayed").click();
  await showBarcode(page, "T-1148");
  await expect(page.getByTestId("triage-target")).toContainText("T-1148");
  await expect(getButton(page, "Immediate")).toBeEnabled();
  await captureState(page, "rapid-triage");
});
