import { createUniqueTag } from "./support/createUniqueTag.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getRecordRow, getTab, getVisibleText, setAirplaneMode } from "./support/screens.js";

test("a capacity stated offline reaches the responder, warns without blocking and shows in the summary", async ({
  api,
  incident,
  openDevice,
}) => {
  const tagNumber = createUniqueTag();
  const fields = { incidentId: incident.id, kind: "patient", triage: "immediate" };
  const facility = (await api.listFacilities()).find(({ name }) => name === "Mercy General");
  await api.sendNotification({ recordId: (await api.createRecord(fields)).id, facilityId: facility.id });
  await api.createRecord({ ...fields, tagNumber });
  const receiver = await openDevice("receiver");
  const responder = await openDevice("responder");
  await getRecordRow(responder, tagNumber).click();
  await getButton(responder, "Notify").click();

  await setAirplaneMode(receiver, true);
  await getButton(receiver, "Capacity").click();
  await expect(getButton(receiver, `Incident, ${incident.name}`)).toBeVisible();
  await getButton(receiver, "More immediate").click();
  await receiver.getByRole("textbox", { name: "Minor" }).fill("20");
  await getButton(receiver, "Save capacity").click();
  await expect(getVisibleText(receiver, "1 change waiting")).toBeVisible();
  await setAirplaneMode(receiver, false);

  const facilityChoice = responder.getByRole("radio", { name: facility.name });
  await expect(facilityChoice).toContainText(/1 of 1 immediate.*Stated/);
  await facilityChoice.click();
  await expect(responder.getByTestId("facility-warning")).toContainText("Over capacity: 2 of 1 immediate");
  await getButton(responder, `Send to ${facility.name}`).click();
  await expect(responder.getByTestId("reply-headline")).toContainText("Waiting for a reply");

  const supervisor = await openDevice("supervisor");
  await getTab(supervisor, "Summary").click();
  await expect(supervisor.getByTestId("capacity-row")).toContainText(
    /Mercy General.*2 of 1 immediate, over capacity.*0 of 20 minor/,
  );
});
