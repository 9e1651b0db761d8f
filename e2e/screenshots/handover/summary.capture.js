import { getTab, setAirplaneMode } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { captureSheet, FULL_HEIGHT, pressButtons, stateCapacity, waitForText } from "./actions.js";
import { test } from "./fixtures.js";

test("the summary until closure", async ({
  page,
  receiverApi,
  incident,
  createPatient,
  sendPatient,
  openApp,
}) => {
  await openApp("supervisor");
  await getTab(page, "Summary").click();
  await waitForText(page, "Nobody has a destination yet.");
  await captureState(page, "summary-empty");

  await pressButtons(page, "Close incident");
  await waitForText(page, "Nobody is on scene");
  await captureSheet(page, "summary-close-nobody");

  await sendPatient(await createPatient("T-2001"));
  await sendPatient(await createPatient("T-2002"), { status: "in_transport" });
  await stateCapacity(receiverApi, incident);
  await waitForText(page, "over capacity");
  await captureState(page, "summary-long-names", FULL_HEIGHT);

  await pressButtons(page, "Close incident");
  await captureState(page, "summary-close");

  for (const tagNumber of ["T-2003", "T-2004", "T-2005", "T-2006", "T-2007"]) await createPatient(tagNumber);
  await waitForText(page, "and 2 more");
  await setAirplaneMode(page, true);
  await waitForText(page, "may not have the latest records");
  await captureState(page, "summary-close-outdated");
  await captureState(page, "summary-close-more", FULL_HEIGHT);
  await setAirplaneMode(page, false);

  await pressButtons(page, "Close for everyone", "Reopen incident");
  await captureState(page, "summary-reopen");
});
