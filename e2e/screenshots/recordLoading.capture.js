import { getInboxCard, getVisibleText } from "../support/screens.js";
import { captureState } from "./captureState.js";
import { test } from "./handover/fixtures.js";

/** Drops the query of getIncidentRecordIds before it reaches the SQLite worker, so that loading never ends. */
function blockRecordIdQuery() {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    if (!JSON.stringify(message).includes("ORDER BY rowid DESC")) postMessage.call(this, message);
  };
}

test("a record whose incident is still loading", async ({
  page,
  api,
  createPatient,
  sendPatient,
  openApp,
}) => {
  const otherIncident = await api.createIncident({ name: "Marina fire" });
  await sendPatient(await createPatient("T-2001", { incidentId: otherIncident.id }));
  await openApp("receiver");
  const cardButton = getInboxCard(page, "T-2001").getByRole("button", { name: "T-2001" }).first();
  await cardButton.waitFor();

  await page.evaluate(blockRecordIdQuery);
  await cardButton.click();
  await getVisibleText(page, "Loading record").waitFor();
  await captureState(page, "record-loading");
});
