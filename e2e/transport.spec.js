import { getProfile } from "./support/accounts.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getRecordRow, getVisibleText, setAirplaneMode } from "./support/screens.js";

test("a crew's offline pickup and arrival reach the history with time, user and unit", async ({
  api,
  incident,
  openDevice,
}) => {
  const crewProfile = await getProfile("transport");
  const unit = (await api.listUnits()).find(({ id }) => id === crewProfile.unitId);
  const [facility] = await api.listFacilities();
  const record = await api.createRecord({ incidentId: incident.id, tagNumber: "T-3001" });
  await api.createStatusEvent(record.id, {
    from: "registered",
    to: "awaiting_transport",
    facilityId: facility.id,
    unitId: unit.id,
  });
  const crew = await openDevice("transport");
  await expect(getRecordRow(crew, "T-3001")).toBeVisible();
  await setAirplaneMode(crew, true);

  await getButton(crew, "Picked up").dblclick({ delay: 100 });
  await expect(getVisibleText(crew, "Offline · 1 change waiting")).toBeVisible();
  await getRecordRow(crew, `In transport to ${facility.name}`).click();
  await getButton(crew, "Arrived").click();
  await expect(getVisibleText(crew, "Offline · 2 changes waiting")).toBeVisible();
  await setAirplaneMode(crew, false);

  const supervisor = await openDevice("supervisor");
  await getRecordRow(supervisor, `Arrived at ${facility.name}`).click();
  await getButton(supervisor, "Status").click();
  const crewSteps = supervisor
    .getByRole("listitem")
    .filter({ hasText: `${crewProfile.displayName} · ${unit.name}` });
  await expect(crewSteps).toHaveText([/In transport.*\d\d:\d\d/, /Arrived at .*\d\d:\d\d/]);
});
