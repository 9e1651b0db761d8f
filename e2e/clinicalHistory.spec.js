import { getProfile } from "./support/accounts.js";
import { createUniqueTag } from "./support/createUniqueTag.js";
import { expect, test } from "./support/fixtures.js";
import { editRecord, getButton, getInboxCard, getRecordRow, setAirplaneMode } from "./support/screens.js";

test("a crew's offline vitals reach the receiver as a trend with time and author", async ({
  api,
  incident,
  openDevice,
}) => {
  const [crewProfile, receiverProfile] = await Promise.all(["transport", "receiver"].map(getProfile));
  const tagNumber = createUniqueTag();
  const record = await api.createRecord({
    incidentId: incident.id,
    tagNumber,
    estimatedAge: 40,
    triage: "delayed",
    vitals: { hr: 90 },
  });
  await api.sendNotification({
    recordId: record.id,
    facilityId: receiverProfile.facilityId,
    unitId: crewProfile.unitId,
  });
  const crew = await openDevice("transport");
  const receiver = await openDevice("receiver");
  await getRecordRow(crew, tagNumber).click();
  await setAirplaneMode(crew, true);

  await editRecord(crew, { "Heart rate": "110" });
  await editRecord(crew, { "Heart rate": "128" });
  await expect(crew.getByLabel("Heart rate: 128, up from 110")).toBeVisible();
  await setAirplaneMode(crew, false);

  await getInboxCard(receiver, tagNumber).getByText("about 40").click();
  await expect(receiver.getByLabel("Heart rate: 128, up from 110")).toBeVisible();
  await getButton(receiver, "Show history").click();
  await expect(receiver.getByRole("dialog").getByRole("listitem")).toHaveText([
    new RegExp(`\\d\\d:\\d\\d · ${crewProfile.displayName}.*128`),
    new RegExp(`\\d\\d:\\d\\d · ${crewProfile.displayName}.*110`),
    new RegExp(`\\d\\d:\\d\\d · ${api.profile.displayName}.*Delayed.*90`),
  ]);
});
