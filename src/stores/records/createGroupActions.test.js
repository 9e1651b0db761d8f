import { randomUUID } from "node:crypto";

import { buildAssessment, buildFacility, buildRecord, buildUser } from "../../../dev/testing/builders";
import { openSyncedDevice, startServerAndDevice, waitUntil } from "../../../dev/testing/devices";

const facility = buildFacility();
const NOTIFICATION_FIELDS = { facilityId: facility.id, etaMinutes: 15 };

async function startWithRecords(records) {
  const { server, device } = await startServerAndDevice({ records });
  server.addFacility(facility);
  return { server, device, recordIds: records.map(({ id }) => id) };
}

test("queues 50 notifications in one commit", async () => {
  const { device, recordIds } = await startWithRecords(Array.from({ length: 50 }, () => buildRecord()));
  const itemCounts = new Set();
  device.session.stores.sync.subscribe(({ items }) => itemCounts.add(items.length));

  const { itemIds } = await device.runGroupAction("notify", recordIds, NOTIFICATION_FIELDS);

  expect([...itemCounts]).toEqual([50]);
  expect(device.getItems()).toMatchObject(
    recordIds.map((recordId, index) => ({ id: itemIds[index], entity: "notification", recordId })),
  );
});

test("attaches to each notification the assessments of its own record", async () => {
  const records = [2, 0, 1].map((length) =>
    buildRecord({ assessments: Array.from({ length }, () => buildAssessment()) }),
  );
  const { server, device, recordIds } = await startWithRecords(records);

  await device.runGroupAction("notify", recordIds, NOTIFICATION_FIELDS);
  await device.syncNow();

  expect(recordIds.map((id) => server.getRecord(id).notifications[0].assessmentIds)).toEqual(
    records.map(({ assessments }) => assessments.map(({ id }) => id)),
  );
});

test("reports each skipped record and queues nothing for it", async () => {
  const readyRecord = buildRecord({ status: "awaiting_transport", destinationFacilityId: facility.id });
  const registeredRecord = buildRecord();
  const { device, recordIds } = await startWithRecords([readyRecord, registeredRecord]);

  const { skipped } = await device.runGroupAction("depart", recordIds);

  expect(skipped).toMatchObject([{ record: { id: registeredRecord.id }, reason: "noDestination" }]);
  expect(device.getItems()).toMatchObject([{ recordId: readyRecord.id, payload: { to: "in_transport" } }]);
});

test("queues nothing if one record is not on the device", async () => {
  const { device, recordIds } = await startWithRecords([buildRecord()]);

  await expect(
    device.runGroupAction("notify", [...recordIds, randomUUID()], NOTIFICATION_FIELDS),
  ).rejects.toThrow("is not on this device");

  expect(device.getItems()).toEqual([]);
});

test("confirming a group clears its alerts before the upload", async () => {
  const { server, device, recordIds } = await startWithRecords([buildRecord(), buildRecord()]);
  await device.runGroupAction("notify", recordIds, NOTIFICATION_FIELDS);
  await device.syncNow();
  const user = buildUser({ id: randomUUID(), roles: ["receiver"], facilityId: facility.id });
  const receiver = await openSyncedDevice(server, { user });
  receiver.startMonitoring(jest.fn());
  await waitUntil(() => receiver.getAlerts().length === 2);

  await receiver.runGroupAction("confirm", recordIds);

  await waitUntil(() => receiver.getAlerts().length === 0);
  expect(receiver.getItems()).toMatchObject(recordIds.map((recordId) => ({ entity: "reply", recordId })));
});
