import { getProfile } from "./support/accounts.js";
import { countTaps } from "./support/countTaps.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getRadio, getVisibleText, setAirplaneMode } from "./support/screens.js";

const PASSENGER_COUNT = 50;
const SYNC_TIMEOUT = { timeout: 60_000 };

const selectAll = (page) => page.getByRole("checkbox", { name: "Select all (50)" }).click(SYNC_TIMEOUT);
const waitForUpload = (page) => expect(getVisibleText(page, "All sent.")).toBeVisible(SYNC_TIMEOUT);

/** Presses `buttonNames` in order, and returns the taps counted until `resultText` appears. */
function countActionTaps(page, buttonNames, resultText) {
  return countTaps(page, async () => {
    for (const name of buttonNames) await getButton(page, name).click();
    await expect(page.getByRole("alert").filter({ hasText: resultText })).toBeVisible();
  });
}

test("a bus of 50 goes from the scene to received in at most 5 taps for each action", async ({
  api,
  incident,
  openDevice,
}) => {
  test.slow();
  const [{ unitId }, { facilityId }] = await Promise.all(["transport", "receiver"].map(getProfile));
  const unit = (await api.listUnits()).find(({ id }) => id === unitId);
  const facility = (await api.listFacilities()).find(({ id }) => id === facilityId);
  // The receiver's inbox spans incidents, so its search needs a prefix that no other test uses.
  const tagPrefix = incident.id.slice(0, 6).toUpperCase();
  for (let index = 0; index <= PASSENGER_COUNT; index += 1) {
    const triage = index === 0 ? "immediate" : "minor";
    await api.createRecord({ incidentId: incident.id, tagNumber: `${tagPrefix}-${index}`, triage });
  }

  await test.step("the responder notifies the facility of all minor patients while offline", async () => {
    const responder = await openDevice("responder");
    await expect(getVisibleText(responder, "51 records")).toBeVisible();
    await setAirplaneMode(responder, true);
    await getButton(responder, "Group").click();
    await responder.getByRole("checkbox", { name: "Minor, 50 records" }).click();
    await selectAll(responder);

    const tapCount = await countTaps(responder, async () => {
      await getButton(responder, "Notify").click();
      await responder.getByRole("radio", { name: facility.name }).click();
      await responder.getByRole("button", { name: /^Unit/ }).click();
      await getRadio(responder, unit.name).click();
      await getButton(responder, `Send to ${facility.name}`).click();
      await expect(getVisibleText(responder, "Offline · 50 changes waiting")).toBeVisible();
    });

    expect(tapCount).toBe(5);
    await setAirplaneMode(responder, false);
    await waitForUpload(responder);
    await responder.close();
  });

  const receiver = await openDevice("receiver");
  await test.step("the receiver confirms them, which clears their alerts", async () => {
    const alert = receiver.getByTestId("alert-banner").filter({ hasText: tagPrefix });
    await getButton(receiver, "Group").click();
    await receiver.getByLabel("Search tag or name").fill(tagPrefix);
    await selectAll(receiver);

    expect(await countActionTaps(receiver, ["Confirm", "Confirm 50"], "50 confirmed")).toBe(2);
    await expect(alert).toBeHidden();
    await waitForUpload(receiver);
  });

  await test.step("the crew departs and arrives while offline", async () => {
    const crew = await openDevice("transport");
    await getButton(crew, "Group").click();
    await selectAll(crew);
    await setAirplaneMode(crew, true);

    expect(await countActionTaps(crew, ["Depart", "Mark 50 picked up"], "50 picked up")).toBe(2);
    expect(await countActionTaps(crew, ["Arrive", "Mark 50 arrived"], "50 arrived")).toBe(2);
    await expect(getVisibleText(crew, "Offline · 100 changes waiting")).toBeVisible();
    await setAirplaneMode(crew, false);
    await waitForUpload(crew);
  });

  await test.step("the receiver receives the same selection", async () => {
    expect(await countActionTaps(receiver, ["Receive", "Receive 50"], "50 received")).toBe(2);
    await waitForUpload(receiver);
  });

  const passengers = (await api.listRecords(incident.id)).filter(({ status }) => status !== "registered");
  expect(passengers).toMatchObject(
    Array(PASSENGER_COUNT).fill({
      triage: "minor",
      destinationFacilityId: facilityId,
      unitId,
      notifications: [{ status: "confirmed" }],
      statusEvents: ["awaiting_transport", "in_transport", "arrived", "received"].map((to) => ({ to })),
    }),
  );
});
