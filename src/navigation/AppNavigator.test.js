import { randomUUID } from "node:crypto";

import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildFacility, buildIncident, buildRecord, buildUnit, buildUser } from "../../dev/testing/builders";
import { pressButton } from "../../dev/testing/pressButton";
import { renderApp, renderAppInIncident, saveRecordOffline } from "../../dev/testing/renderApp";

test("shows the user's name, roles, unit and facility in the drawer", async () => {
  const unit = buildUnit();
  const facility = buildFacility();
  const user = buildUser({ roles: ["transport", "receiver"], unitId: unit.id, facilityId: facility.id });
  await renderAppInIncident({ user, units: [unit], facilities: [facility] });

  await pressButton("Menu");

  expect(screen.getByRole("heading", { name: "Dana Whitfield" })).toBeOnTheScreen();
  expect(screen.getByText("Demo County EMS · Medic 12 · Mercy General")).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Transport crew|Facility receiver)$/)).toHaveLength(2);
});

test.each(["Incidents", "Sync queue"])("opens %s from the drawer, above the record list", async (title) => {
  await renderAppInIncident();
  await pressButton("Menu");

  await pressButton(new RegExp(`^${title}`));
  await screen.findByRole("heading", { name: title });
  await pressButton("Back");

  expect(await screen.findByRole("heading", { name: "I-35 bus collision" })).toBeOnTheScreen();
});

test("asks before a drawer link discards unsaved edits", async () => {
  await renderAppInIncident();
  await pressButton("New record");
  await userEvent.paste(screen.getByLabelText("First name"), "Luis");
  await pressButton("Menu");

  await pressButton("Incidents");
  await pressButton(/^Discard/);

  expect(await screen.findByRole("heading", { name: "Incidents" })).toBeOnTheScreen();
});

test("warns with the unsent count before signing out", async () => {
  const { server } = await renderAppInIncident();
  await saveRecordOffline(server);
  await pressButton("Menu");
  expect(screen.getByRole("button", { name: "Sync queue, 1 change to send" })).toBeOnTheScreen();

  await pressButton("Sign out");
  expect(screen.getByRole("alert", { name: /1 unsent change/ })).toBeOnTheScreen();
  await pressButton("Sign out anyway");

  expect(await screen.findByRole("alert", { name: /1 unsent change on this phone/ })).toBeOnTheScreen();
});

test("keeps the session when sign-out is cancelled", async () => {
  await renderAppInIncident();
  await pressButton("Menu");
  await pressButton("Sign out");

  await pressButton("Stay signed in");

  expect(screen.getByRole("heading", { name: "Dana Whitfield" })).toBeOnTheScreen();
});

test("opens another incident's record from a receiver's inbox, and returns through the drawer", async () => {
  const facility = buildFacility();
  const otherIncident = buildIncident({ id: randomUUID(), name: "Riverside festival" });
  const record = buildRecord({
    incidentId: otherIncident.id,
    tagNumber: "T-2000",
    status: "in_transport",
    destinationFacilityId: facility.id,
  });
  await renderApp({
    user: buildUser({ roles: ["receiver"], facilityId: facility.id }),
    incidents: [buildIncident(), otherIncident],
    facilities: [facility],
    records: [record],
  });
  await pressButton("Sign in with your organisation");
  await pressButton(/^I-35 bus collision/);
  await waitFor(() => expect(screen.getByTestId("inbox-item")).toHaveProp("pointerEvents", "auto"));

  await pressButton("No triage, T-2000");
  await screen.findByRole("heading", { name: "T-2000" });
  await pressButton("Menu");
  await pressButton("Facility inbox");

  expect(await screen.findByRole("heading", { name: "Mercy General" })).toBeOnTheScreen();
});
