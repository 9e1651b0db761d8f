import { screen, userEvent } from "@testing-library/react-native";

import { buildFacility, buildIncident, buildUser } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import Incident from ".";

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

test("offers the picker if the incident is no longer available", async () => {
  const { getCurrentRoute } = await renderScene(Incident, { incident: null });

  await pressButton("Choose an incident");

  expect(getCurrentRoute().name).toBe("IncidentPicker");
});
