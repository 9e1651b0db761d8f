import { screen, userEvent } from "@testing-library/react-native";

import { buildFacility, buildIncident, buildUser } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import Incident from ".";

const CURRENT_TIME = Date.now();
const getPastTime = (minutes) => new Date(CURRENT_TIME - minutes * 60_000).toISOString();

test("shows a responder the record list without a tab bar", async () => {
  await renderScene(Incident);

  expect(await screen.findByText("No records yet")).toBeOnTheScreen();
  expect(screen.getByText("Mass casualty · 0 records")).toBeOnTheScreen();
  expect(screen.queryByRole("tab")).toBeNull();
});

test.each([
  ["Records", "No records yet"],
  ["Inbox", "No incoming patients"],
  ["Summary", "Close incident"],
])("opens a supervisor's %s tab", async (name, expectedText) => {
  await renderScene(Incident, { user: buildUser({ roles: ["supervisor"] }) });

  await userEvent.press(screen.getByRole("tab", { name }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name })).toBeSelected();
});

test.each([
  ["an active", { status: "active", closedAt: null }, /^Mass casualty · 3 h \d+ min$/],
  ["a closed", { status: "closed", closedAt: getPastTime(157) }, "Mass casualty · 43 min"],
])("shows the duration of %s incident on the Summary tab", async (_description, fields, expectedText) => {
  const incident = buildIncident({ startedAt: getPastTime(200), ...fields });
  await renderScene(Incident, { user: buildUser({ roles: ["supervisor"] }), incident });

  await userEvent.press(screen.getByRole("tab", { name: "Summary" }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ["an active", buildIncident()],
  ["a closed", buildIncident({ status: "closed", closedAt: new Date().toISOString() })],
  ["no", null],
])("shows a receiver the facility's inbox with %s incident open", async (_description, incident) => {
  const facility = buildFacility();
  const user = buildUser({ roles: ["receiver"], facilityId: facility.id });
  await renderScene(Incident, { user, incident, facilities: [facility] });

  expect(await screen.findByText("0 incoming · 0 arrived")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Mercy General" })).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: "Records" })).toBeNull();
  expect(screen.queryByText(/closed/i)).toBeNull();
});

test("shows a receiver without a facility neither counts nor inbox actions", async () => {
  await renderScene(Incident, { user: buildUser({ roles: ["receiver"], facilityId: null }) });

  await screen.findByText("No facility assigned");

  expect(screen.queryByText(/0 incoming/)).toBeNull();
  expect(screen.queryByRole("button", { name: /^(Group|Scan)$/ })).toBeNull();
});

test("offers the picker if the incident is no longer available", async () => {
  const { getCurrentRoute } = await renderScene(Incident, { incident: null });

  await pressButton("Choose an incident");

  expect(getCurrentRoute().name).toBe("IncidentPicker");
});
