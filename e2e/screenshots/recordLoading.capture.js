import { getInboxCard, getVisibleText } from "../support/screens.js";
import { captureState } from "./captureState.js";
import { test } from "./handover/fixtures.js";

/** Keeps the query for an incident's record ids from the SQLite worker, so the incident never finishes loading. */
function blockRecordIdQuery() {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    if (!JSON.stringify(message).includes("json_group_array(id)")) postMessage.call(this, message);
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
