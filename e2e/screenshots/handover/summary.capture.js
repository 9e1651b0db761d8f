import { getTab } from "../../support/screens.js";
import { captureState } from "../captureState.js";
import { FULL_HEIGHT, pressButtons, stateCapacity, waitForText } from "./actions.js";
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

  await sendPatient(await createPatient("T-2001"));
  await sendPatient(await createPatient("T-2002"), { status: "in_transport" });
  await stateCapacity(receiverApi, incident);
  await waitForText(page, "over capacity");
  await captureState(page, "summary-long-names", FULL_HEIGHT);

  await pressButtons(page, "Close incident");
  await captureState(page, "summary-close");

  await pressButtons(page, "Close for everyone", "Reopen incident");
  await captureState(page, "summary-reopen");
});
