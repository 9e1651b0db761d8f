import { getButton, getInboxCard, getTab, setAirplaneMode } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { captureSheet, FULL_HEIGHT, pressButtons, waitForText } from "./actions.js";
import { test } from "./fixtures.js";

const OVERDUE_AGE_MS = 24 * 60_000;

test("a receiver's inbox", async ({ page, createPatient, sendPatient, openApp }) => {
  await openApp("receiver");
  await waitForText(page, "No incoming patients");
  await captureState(page, "inbox-empty");

  await sendPatient(await createPatient("T-2001"), { status: "arrived" });
  await sendPatient(await createPatient("T-2002", { triage: "minor" }));
  await sendPatient(await createPatient("T-2003", { triage: "delayed" }), { status: "in_transport" });
  await sendPatient(await createPatient("TRI-COUNTY-002004"), {
    sentAt: new Date(Date.now() - OVERDUE_AGE_MS),
  });
  await waitForText(page, "Acknowledge all 4");
  await captureState(page, "alert-incoming");

  await pressButtons(page, "Acknowledge all 4 incoming");
  await getInboxCard(page, "T-2003").getByRole("button", { name: "Show findings" }).click();
  await captureSheet(page, "inbox-findings");

  await pressButtons(getInboxCard(page, "T-2003"), "Confirm");
  await pressButtons(getInboxCard(page, "T-2002"), "Divert");
  await page.getByRole("radio", { name: "Needs a higher level of care" }).click();
  await captureState(page, "inbox-divert");

  await pressButtons(page, "Divert patient");
  await waitForText(page, "No longer coming");
  await captureState(page, "inbox-incoming", FULL_HEIGHT);

  await getTab(page, /^Arrived/).click();
  await captureState(page, "inbox-arrived");

  await pressButtons(page, "Receive");
  await getTab(page, /^Received/).click();
  // During the tab transition, `click` would scroll the pager sideways and leave it offset.
  await getButton(page, "Discharge").dispatchEvent("click");
  await captureSheet(page, "inbox-discharge");

  await setAirplaneMode(page, true);
  await waitForText(page, "Offline");
  await captureState(page, "inbox-received-offline");
});

test("the capacity form", async ({ page, openApp }) => {
  await openApp("receiver");
  await pressButtons(page, "Capacity");
  await captureState(page, "capacity");

  await setAirplaneMode(page, true);
  await page.getByRole("textbox", { name: "Immediate" }).fill("99999");
  await pressButtons(page, "Save capacity");
  await captureState(page, "capacity-offline-error");
});

test("empty inbox sections", async ({ page, openApp }) => {
  await openApp("receiver");
  for (const section of ["Arrived", "Received"]) {
    await getTab(page, section).click();
    await captureState(page, `inbox-empty-${section.toLowerCase()}`);
  }
});

test("the facility filter", async ({ page, openApp }) => {
  await openApp("supervisor");
  await getTab(page, "Inbox").click();
  await waitForText(page, "No incoming patients");
  await captureState(page, "inbox-empty-supervisor");
  await page.getByRole("button", { name: "All facilities" }).click();
  await captureSheet(page, "inbox-facility-filter");
});
