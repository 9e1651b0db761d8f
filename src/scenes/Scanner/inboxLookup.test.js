import { randomUUID } from "node:crypto";

import { waitFor } from "@testing-library/react-native";

import {
  buildFacility,
  buildIncident,
  buildNotification,
  buildRecord,
  buildUser,
} from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { scanBarcode } from "../../../dev/testing/scanBarcode";
import Scanner from ".";

const facility = buildFacility();
const openIncident = buildIncident();
const otherIncident = buildIncident({ id: randomUUID(), name: "Marina fire" });
const otherRecord = buildIncomingRecord(otherIncident);

function buildIncomingRecord({ id: incidentId }) {
  const record = buildRecord({
    incidentId,
    tagNumber: "T-1001",
    status: "in_transport",
    destinationFacilityId: facility.id,
  });
  return {
    ...record,
    notifications: [buildNotification({ recordId: record.id, incidentId, facilityId: facility.id })],
  };
}

async function scanInboxTag({ roles = ["receiver"], incident = openIncident, records = [otherRecord] }) {
  const scene = await renderScene(Scanner, {
    user: buildUser({ roles, facilityId: facility.id }),
    facilities: [facility],
    incidents: [openIncident, otherIncident],
    incident,
    records,
  });
  await waitFor(() => expect(scene.session.stores.inbox.getState().records).toHaveLength(records.length));
  await scanBarcode(scene.adapters.camera, " t-1001");
  return scene;
}

async function waitForOpenRecord({ session, getCurrentRoute }) {
  await waitFor(() => expect(getCurrentRoute().name).toBe("RecordDetail"));
  return { id: getCurrentRoute().params.recordId, incidentId: session.stores.records.getState().incidentId };
}

test.each([
  ["another", openIncident],
  ["no", null],
])("opens the inbox record that has the tag while %s incident is open", async (_description, incident) => {
  const scene = await scanInboxTag({ incident });

  expect(await waitForOpenRecord(scene)).toEqual({ id: otherRecord.id, incidentId: otherIncident.id });
});

test("prompts for the record if several incidents use the tag", async () => {
  const scene = await scanInboxTag({ records: [buildIncomingRecord(openIncident), otherRecord] });

  await pressButton(/Marina fire/);

  expect(await waitForOpenRecord(scene)).toEqual({ id: otherRecord.id, incidentId: otherIncident.id });
});

test("starts a new record in the open incident for a receiver who is also a responder", async () => {
  const { getCurrentRoute } = await scanInboxTag({ roles: ["receiver", "responder"] });

  await waitFor(() => expect(getCurrentRoute().name).toBe("RecordEditor"));
});

test("offers a receiver the arrival report for a tag that is not in the inbox", async () => {
  const { getCurrentRoute } = await scanInboxTag({ records: [] });

  await pressButton("Report a walk-in");

  expect(getCurrentRoute()).toMatchObject({ name: "ReportArrival", params: { tagNumber: "T-1001" } });
});
