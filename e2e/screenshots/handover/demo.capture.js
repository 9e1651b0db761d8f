import { test as base } from "../../support/fixtures.js";
import { getButton, getInboxCard, getTab } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { FULL_HEIGHT, waitForText } from "./actions.js";

const test = base.extend({
  incident: async ({ api }, provide) => {
    const incidents = await api.sendRequest("GET", "/incidents");
    await provide(incidents.find(({ name }) => name === "I-35 bus collision"));
  },
});

async function acknowledgeAlerts(page) {
  const banner = page.getByTestId("alert-banner");
  await banner.waitFor();
  while (await banner.isVisible()) {
    const hasText = await banner.textContent();
    await getButton(banner, "Acknowledge alert").click();
    await banner.filter({ hasText }).waitFor({ state: "hidden" });
  }
}

test("the inbox with the demo data", async ({ openDevice }) => {
  const page = await openDevice("receiver");
  await waitForText(page, /\d+ incoming/);
  await acknowledgeAlerts(page);
  await captureState(page, "inbox");
});

test("the supervisor's tabs with the demo data", async ({ openDevice }) => {
  const page = await openDevice("supervisor");
  await getTab(page, "Inbox").click();
  await getInboxCard(page, "T-1012").waitFor();
  await acknowledgeAlerts(page);
  await captureState(page, "inbox-supervisor");

  await getTab(page, "Summary").click();
  await waitForText(page, "By status");
  await captureState(page, "summary");
  await captureState(page, "summary-full", FULL_HEIGHT);
});
