import { createUniqueTag } from "./support/createUniqueTag.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getInboxCard, getTab, setAirplaneMode } from "./support/screens.js";

test("a walk-in that is reported offline arrives there, and the notified facility is told", async ({
  api,
  incident,
  openDevice,
}) => {
  const tagNumber = createUniqueTag();
  const getByTag = (page, testId) => page.getByTestId(testId).filter({ hasText: tagNumber, visible: true });
  const notifiedFacility = (await api.listFacilities()).find(({ name }) => name === "St. Luke’s");
  const unit = (await api.listUnits()).find(({ name }) => name === "Medic 7");
  const record = await api.createRecord({ incidentId: incident.id, tagNumber, lastName: "Reyes" });
  await api.sendNotification({ recordId: record.id, facilityId: notifiedFacility.id, unitId: unit.id });
  const [receiver, notifiedReceiver, supervisor] = await Promise.all(
    ["receiver3", "receiver2", "supervisor"].map(openDevice),
  );
  await expect(getInboxCard(notifiedReceiver, tagNumber)).toBeVisible();

  await test.step("the receiver reports the tag offline", async () => {
    await setAirplaneMode(receiver, true);
    await getButton(receiver, "Walk-in").click();
    await getButton(receiver, "Enter manually").click();
    await receiver.getByRole("textbox", { name: "Tag number" }).fill(tagNumber.toLowerCase());
    await getButton(receiver, "Continue").click();
    await getButton(receiver, "Patient is here").click();
    await expect(getByTag(receiver, "arrival-report-row")).toContainText("Not sent yet");

    await setAirplaneMode(receiver, false);
    await expect(getByTag(receiver, "arrival-report-row")).toContainText("Waiting for a supervisor");
    expect(await api.listRecords(incident.id)).toMatchObject([{ status: "awaiting_transport" }]);
  });

  await test.step("the supervisor confirms it from the alert", async () => {
    await getByTag(supervisor, "alert-banner").getByRole("button", { name: "View alert" }).click();
    const report = getByTag(supervisor, "arrival-report");
    await expect(report).toContainText("Reyes");
    await getButton(report, "Confirm arrival").click();

    await expect
      .poll(() => api.listRecords(incident.id))
      .toMatchObject([{ status: "arrived", unitId: null }]);
  });

  await test.step("both facilities see the result", async () => {
    await expect(getByTag(notifiedReceiver, "former-notification")).toBeVisible();
    await expect(getInboxCard(notifiedReceiver, tagNumber)).toBeHidden();

    await expect(getByTag(receiver, "arrival-report-row")).toContainText("Confirmed");
    await getButton(receiver, "Back").click();
    await getTab(receiver, /^Arrived/).click();
    await expect(getButton(getInboxCard(receiver, tagNumber), "Receive")).toBeVisible();
  });
});
