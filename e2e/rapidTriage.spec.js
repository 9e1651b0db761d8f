import { showBarcode } from "./support/camera.js";
import { countTaps } from "./support/countTaps.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getRadio, getVisibleText, setAirplaneMode } from "./support/screens.js";

const CATEGORY_LABELS = ["Immediate", "Delayed", "Minor", "Expectant", "Deceased"];

async function openRapidTriage(page) {
  await getButton(page, "Scan").click();
  await getRadio(page, "Rapid triage").click();
  await expect(page.getByTestId("triage-target")).toBeVisible();
}

test("ten tags are triaged offline with ten taps, and all ten reach the server", async ({
  api,
  incident,
  openDevice,
}) => {
  const entries = [...CATEGORY_LABELS, ...CATEGORY_LABELS].map((label, index) => ({
    tagNumber: `T-300${index}`,
    label,
  }));
  const responder = await openDevice("responder");
  await openRapidTriage(responder);
  await setAirplaneMode(responder, true);

  const tapCount = await countTaps(responder, async () => {
    for (const { tagNumber, label } of entries) {
      await showBarcode(responder, tagNumber);
      await expect(responder.getByTestId("triage-target")).toContainText(tagNumber);
      await getButton(responder, label).click();
      await expect(getVisibleText(responder, `${tagNumber} saved as ${label}`)).toBeVisible();
    }
  });
  expect(tapCount).toBe(10);
  expect(await api.listRecords(incident.id)).toEqual([]);
  await setAirplaneMode(responder, false);

  await expect.poll(() => api.listRecords(incident.id)).toHaveLength(10);
  const records = await api.listRecords(incident.id);
  expect(records.map(({ tagNumber, triage }) => [tagNumber, triage]).sort()).toEqual(
    entries.map(({ tagNumber, label }) => [tagNumber, label.toLowerCase()]),
  );
});

test("a press that began on one tag does not triage the next", async ({ openDevice }) => {
  const responder = await openDevice("responder");
  const target = responder.getByTestId("triage-target");
  await openRapidTriage(responder);
  await showBarcode(responder, "T-1");
  await expect(target).toContainText("T-1");

  await getButton(responder, "Deceased").hover();
  await responder.mouse.down();
  await showBarcode(responder, "T-2");
  await expect(target).toContainText("T-2");
  await expect(getButton(responder, "Deceased")).toBeEnabled();
  await responder.mouse.up();
  await getButton(responder, "Minor").click();

  await expect(getVisibleText(responder, "T-2 saved as Minor")).toBeVisible();
});

test("all categories fit a 320 by 640 screen", async ({ openDevice }) => {
  const responder = await openDevice("responder");
  await responder.setViewportSize({ width: 320, height: 640 });

  await openRapidTriage(responder);

  for (const label of [...CATEGORY_LABELS, "No tag", "Guide me"]) {
    await expect(getButton(responder, label)).toBeInViewport({ ratio: 1 });
  }
});
