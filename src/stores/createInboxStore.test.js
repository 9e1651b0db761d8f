import { randomUUID } from "node:crypto";

import {
  addNotification,
  addReply,
  buildNotifiedRecord,
  buildUnannouncedRecord,
  otherFacility,
  receiver,
} from "../../dev/testing/alertScenarios";
import { buildIncident } from "../../dev/testing/builders";
import {
  isFeedRequest,
  openDevice,
  rejectRequests,
  restartDevice,
  startServer,
  startServerAndDevice,
  waitUntil,
} from "../../dev/testing/devices";

const otherIncident = buildIncident({ id: randomUUID() });
const record = buildNotifiedRecord();
const [notification] = record.notifications;

const startReceiver = (records) => startServerAndDevice({ user: receiver, records });

test("keeps the patients of every incident across an offline restart", async () => {
  const { server, device } = await startReceiver([record]);
  server.addIncident(otherIncident);
  const otherRecord = server.addRecord(buildUnannouncedRecord({ incidentId: otherIncident.id }));
  await device.syncNow();

  const { getInbox } = await restartDevice(server, device, { user: receiver });
  await waitUntil(() => getInbox().loadState === "ready");

  expect(new Set(getInbox().records.map(({ id }) => id))).toEqual(new Set([record.id, otherRecord.id]));
});

test("retries the download of a pushed incident that is not open", async () => {
  const { server, device } = await startReceiver();
  device.session.start();
  await device.syncNow();
  server.addIncident(otherIncident);
  const { id } = server.addRecord(buildNotifiedRecord({ incidentId: otherIncident.id }));
  rejectRequests(server, isFeedRequest, { status: 500, code: "server_error" });

  device.adapters.pushGateway.emitMessage({ incidentIds: [otherIncident.id] });
  await waitUntil(() => server.requests.some(({ path }) => path.includes(otherIncident.id)));
  server.setInterceptor(null);
  await waitUntil(() => device.getInbox().records.length > 0);

  expect(device.getInbox().records).toMatchObject([{ id }]);
});

test("lists an unsent diversion as a former notification", async () => {
  const { device } = await startReceiver([record]);

  await device.replyToNotification(record.id, notification.id, { status: "diverted", reply: "CT down" });

  expect(device.getInbox()).toMatchObject({
    records: [],
    formerNotifications: [{ tagNumber: "T-1001", reply: "CT down" }],
  });
});

test("drops a redirected patient although a refused reply keeps the record on the device", async () => {
  const { server, device } = await startReceiver([record]);
  await device.replyToNotification(record.id, notification.id, { status: "confirmed" });

  server.addRecord(addNotification(record, otherFacility));
  await device.syncNow();

  expect(device.getItems()).toMatchObject([{ state: "failed" }]);
  expect(device.getInbox()).toMatchObject({
    records: [],
    formerNotifications: [{ cancellationReason: "redirected" }],
  });
});

test("reports an inbox that was never downloaded", async () => {
  const server = await startServer();
  const device = await openDevice(server, { user: receiver });
  server.setMode("captivePortal");

  await device.syncNow();

  expect(device.getInbox().loadState).toBe("notDownloaded");
});

test("refreshNotifications downloads a reply and its effect on the record", async () => {
  const { server, device } = await startServerAndDevice({ records: [record] });
  server.addRecord(addReply(record, "diverted"));

  await device.refreshNotifications(record.id);

  expect(device.getView(record.id)).toMatchObject({
    destinationFacilityId: null,
    notifications: [{ status: "diverted" }],
  });
});
