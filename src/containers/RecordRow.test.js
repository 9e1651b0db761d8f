import { screen, waitFor } from "@testing-library/react-native";

import useRecord from "~/hooks/useRecord";

import {
  buildFacility,
  buildIncident,
  buildNotification,
  buildRecord,
  buildStatusEvent,
  buildUnit,
  buildUser,
} from "../../dev/testing/builders";
import { pressButton } from "../../dev/testing/pressButton";
import { renderScene } from "../../dev/testing/renderScene";
import { runSync } from "../../dev/testing/syncScenarios";
import RecordRow from "./RecordRow";

const facility = buildFacility();
const unit = buildUnit();
const record = buildRecord({
  status: "awaiting_transport",
  destinationFacilityId: facility.id,
  unitId: unit.id,
});

function RowScene() {
  return <RecordRow record={useRecord(record.id)} onPress={jest.fn()} />;
}

function renderRow({ role = "transport", incidentStatus = "active", ...fields } = {}) {
  return renderScene(RowScene, {
    user: buildUser({ roles: [role], unitId: unit.id }),
    incident: buildIncident({ status: incidentStatus }),
    records: [{ ...record, ...fields }],
    facilities: [facility],
    units: [unit],
  });
}

test.each([
  [{}, ["Picked up"]],
  [{ status: "in_transport" }, ["Arrived"]],
  [{ destinationFacilityId: null }, ["Needs a destination"]],
  [{ status: "registered", destinationFacilityId: null }, []],
  [{ status: "arrived" }, []],
  [{ role: "responder" }, []],
  [{ incidentStatus: "closed" }, []],
])("with %j, offers the next step %j", async (options, expectedLabels) => {
  await renderRow(options);

  const [, ...buttons] = screen.getAllByRole("button");
  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(expectedLabels);
});

test("a double tap saves one transition", async () => {
  const scene = await renderRow();

  await pressButton("Picked up");
  await pressButton("Arrived");

  await waitFor(() => expect(screen.getByRole("button", { name: "Arrived" })).toBeEnabled(), {
    timeout: 5_000,
  });
  await runSync(scene);
  expect(scene.server.getRecord(record.id).statusEvents).toMatchObject([{ to: "in_transport" }]);
});

test("leads a crew without a destination to the notification form", async () => {
  const { getCurrentRoute } = await renderRow({ destinationFacilityId: null });

  await pressButton("Needs a destination");

  expect(getCurrentRoute()).toMatchObject({ name: "NotifyFacility", params: { recordId: record.id } });
});

test.each([
  ["pending", 1, "Awaiting transport to Mercy General"],
  ["confirmed", 11, "Awaiting transport to Mercy General"],
  ["pending", 11, "Awaiting transport to Mercy General, No response"],
  ["diverted", 1, "Awaiting transport, Diverted"],
])("describes a %s notification sent %i min ago as %j", async (status, ageMinutes, expectedText) => {
  const sentAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
  await renderRow({
    destinationFacilityId: status === "diverted" ? null : facility.id,
    notifications: [buildNotification({ facilityId: facility.id, status, sentAt, deliveredAt: sentAt })],
  });

  expect(screen.getByTestId("record-row")).toHaveAccessibleName(new RegExp(`${expectedText}, Synced$`));
});

test.each([
  ["treated_released", /Discharged on site/],
  ["duplicate", /Closed as a duplicate/],
])("describes the disposition %s without a destination as %s", async (disposition, expectedText) => {
  const statusEvents = [buildStatusEvent({ to: "discharged", disposition })];
  await renderRow({ status: "discharged", destinationFacilityId: null, statusEvents });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
