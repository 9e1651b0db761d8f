import { randomUUID } from "node:crypto";

import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { buildCapacity, buildIncident, buildRecord, buildUser } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import FacilityCapacity from ".";

const { facilityId } = buildCapacity();
const user = buildUser({ roles: ["receiver"], facilityId });

const typeLimit = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

test("saves stepped and typed figures offline", async () => {
  const { server, session, getCurrentRoute } = await renderScene(FacilityCapacity, { user });
  server.setMode("offline");

  await pressButton("More immediate");
  await typeLimit("Minor", "40");
  await pressButton("Fewer minor");
  await pressButton("Save capacity");

  await waitFor(() => expect(getCurrentRoute().name).toBe("Incident"));
  expect(session.stores.sync.getState().items).toMatchObject([
    { payload: { immediate: 1, delayed: 0, minor: 39 } },
  ]);
});

test("shows the current statement, its author and the load", async () => {
  await renderScene(FacilityCapacity, {
    user,
    incident: buildIncident({ capacities: [buildCapacity({ immediate: 4, statedByName: "Ben Whitaker" })] }),
    records: [
      buildRecord({ triage: "immediate", status: "in_transport", destinationFacilityId: facilityId }),
    ],
  });

  expect(screen.getByLabelText("Immediate")).toHaveDisplayValue("4");
  expect(screen.getByText("Stated just now · Ben Whitaker")).toBeOnTheScreen();
  expect(await screen.findByText("1 sent to you")).toBeOnTheScreen();
});

test("names the valid range and saves nothing for an invalid figure", async () => {
  const { session } = await renderScene(FacilityCapacity, { user });

  await typeLimit("Delayed", "10000");
  await pressButton("Save capacity");

  expect(await screen.findByText("Enter a whole number from 0 to 9999.")).toBeOnTheScreen();
  expect(session.stores.directory.getState().incidents[0].capacities).toEqual([]);
});

test("saves the typed figures for an incident that is chosen afterwards", async () => {
  const flood = buildIncident({ id: randomUUID(), name: "Flood" });
  const { server } = await renderScene(FacilityCapacity, { user, incidents: [buildIncident(), flood] });

  await typeLimit("Minor", "25");
  await pressButton("Incident, I-35 bus collision");
  await fireEventAsync.press(screen.getByText("Flood"));
  await pressButton("Save capacity");

  await waitFor(() => expect(server.getIncident(flood.id).capacities).toMatchObject([{ minor: 25 }]));
  expect(server.getIncident(buildIncident().id).capacities).toEqual([]);
});

test.each([
  ["No active incidents", { user, incident: buildIncident({ status: "closed" }) }],
  ["You cannot state a capacity", { user: buildUser({ roles: ["supervisor"], facilityId }) }],
])("shows %j in place of the form", async (expectedTitle, options) => {
  await renderScene(FacilityCapacity, options);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
