import { createUniqueTag } from "./support/createUniqueTag.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getInboxCard, getRadio, getTab } from "./support/screens.js";

test("acceptance check 9: receiving and discharging an arrived patient logs 2 status events", async ({
  api,
  incident,
  openDevice,
}) => {
  const tagNumber = createUniqueTag();
  const { id: facilityId } = (await api.listFacilities()).find(({ name }) => name === "Mercy General");
  const { id: recordId } = await api.createRecord({ incidentId: incident.id, tagNumber });
  await api.createStatusEvent(recordId, { from: "registered", to: "awaiting_transport", facilityId });
  await api.createStatusEvent(recordId, { from: "awaiting_transport", to: "in_transport" });
  const arrivedRecord = await api.createStatusEvent(recordId, {
    from: "in_transport",
    to: "arrived",
    facilityId,
  });
  const receiver = await openDevice("receiver");
  const card = getInboxCard(receiver, tagNumber);

  await getTab(receiver, /^Arrived/).click();
  await getButton(card, "Receive").click();
  await getTab(receiver, /^Received/).click();
  await getButton(card, "Discharge").click();
  await getRadio(receiver, "Admitted").click();
  await getButton(receiver, "Discharge patient").click();

  await expect(card).toBeHidden();
  await expect.poll(() => api.listRecords(incident.id)).toMatchObject([{ status: "discharged" }]);
  const [{ statusEvents }] = await api.listRecords(incident.id);
  expect(statusEvents.slice(arrivedRecord.statusEvents.length)).toMatchObject([
    { from: "arrived", to: "received" },
    { from: "received", to: "discharged", disposition: "admitted" },
  ]);
});
