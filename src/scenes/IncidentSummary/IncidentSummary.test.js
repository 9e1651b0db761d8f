import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { filterRecords } from "~/domain/recordQuery";

import {
  buildCapacity,
  buildFacility,
  buildIncident,
  buildRecord,
  buildUser,
} from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { runSync } from "../../../dev/testing/syncScenarios";
import IncidentSummary from ".";

const facility = buildFacility();
const transportFields = { triage: "immediate", status: "in_transport", destinationFacilityId: facility.id };
const records = [
  buildRecord({ tagNumber: "T-1", firstName: "Ana", triage: "immediate" }),
  buildRecord({ tagNumber: "T-2", ...transportFields }),
  buildRecord({ tagNumber: "T-3", kind: "pet", ...transportFields }),
  buildRecord({ tagNumber: "T-4", kind: "property" }),
];

function renderSummary(options) {
  const user = buildUser({ roles: ["supervisor"] });
  return renderScene(IncidentSummary, { user, records, facilities: [facility], ...options });
}

test.each([
  ["Immediate: 2", ["T-1", "T-2"]],
  ["No triage: 0", []],
  ["Registered: 1, 1 Immediate", ["T-1"]],
  ["Mercy General: 1, 1 Immediate", ["T-2"]],
  ["1 immediate patient still on scene", ["T-1"]],
  ["Pets: 1", ["T-3"]],
])("%j opens exactly the counted records", async (label, expectedTags) => {
  const { getCurrentRoute } = await renderSummary();

  await pressButton(label);

  const { name, params } = getCurrentRoute();
  expect(name).toBe("Records");
  expect(filterRecords(records, params.filters).map((record) => record.tagNumber)).toEqual(expectedTags);
});

test("shows each facility's load against its capacity", async () => {
  const capacities = [buildCapacity({ facilityId: facility.id, immediate: 0, delayed: 5 })];

  await renderSummary({ incident: buildIncident({ capacities }) });

  expect(screen.getByTestId("capacity-row")).toHaveTextContent(
    /Mercy General.*Stated just now.*1 of 0 immediate, over capacity.*0 of 5 delayed/,
  );
});

test("recounts only while it is focused", async () => {
  const scene = await renderSummary();
  scene.server.addRecord(buildRecord({ triage: "minor" }));
  await runSync(scene);
  await pressButton("Minor: 1");

  scene.server.addRecord(buildRecord({ triage: "minor" }));
  await runSync(scene);

  expect(screen.getByLabelText("Minor: 1", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("names who is on scene or in transport before it closes the incident", async () => {
  await renderSummary();

  await pressButton("Close incident");
  for (const text of ["1 person still on scene", "T-1 · Ana", "1 person in transport", "T-2 · Unknown"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("closes an active incident", async () => {
  await renderSummary();

  await pressButton("Close incident");
  await pressButton("Close for everyone");

  expect(await screen.findByRole("button", { name: "Reopen incident" })).toBeOnTheScreen();
});

test.each([
  ["normal", "Nobody is on scene or in transport"],
  ["offline", "This phone may not have the latest records"],
])("closing an empty incident in server mode %s shows %j", async (serverMode, expectedText) => {
  const scene = await renderSummary({ records: [] });
  scene.server.setMode(serverMode);
  await runSync(scene);

  await pressButton("Close incident");

  expect(screen.getByText(/^(Nobody is on|This phone may)/)).toHaveTextContent(expectedText);
});

test("reopens a closed incident", async () => {
  await renderSummary({ incident: buildIncident({ status: "closed" }) });

  await pressButton("Reopen incident");
  await pressButton("Reopen for everyone");

  expect(await screen.findByRole("button", { name: "Close incident" })).toBeOnTheScreen();
});

test("offers no closure of another organisation's incident", async () => {
  await renderSummary({ incident: buildIncident({ organisationId: randomUUID() }) });

  expect(screen.getByRole("button", { name: "Immediate: 2" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Close incident" })).toBeNull();
});
