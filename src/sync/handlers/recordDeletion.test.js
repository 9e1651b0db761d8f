import { applyStatusEvent } from "~/domain/handover";

import { buildFacility, buildRecord, buildStatusEvent } from "../../../dev/testing/builders";
import {
  holdNextResponse,
  isFeedRequest,
  isWriteRequest,
  rejectRequests,
  startServerAndDevice,
  waitUntil,
} from "../../../dev/testing/devices";

const record = buildRecord();

test("a queued deletion hides a record that the feed still sends", async () => {
  const { server, device } = await startServerAndDevice({ records: [record] });
  await device.deleteRecord(record.id);
  server.addRecord({ ...record, version: 2 });
  rejectRequests(server, isWriteRequest, { status: 500, code: "server_error" });

  await device.syncNow();

  expect(device.getView(record.id)).toBeUndefined();
});

test("a page requested before the acknowledgement does not bring the record back", async () => {
  const { server, device } = await startServerAndDevice({ records: [record] });
  server.addRecord({ ...record, version: 2 });
  const otherRecord = server.addRecord(buildRecord());
  const hold = holdNextResponse(server, isFeedRequest);
  device.session.start();
  const releasePage = await hold;
  await device.deleteRecord(record.id);
  await waitUntil(() => device.getItems().length === 0);

  releasePage();
  await waitUntil(() => device.getView(otherRecord.id));

  expect(device.getView(record.id)).toBeUndefined();
  expect(server.getRecord(record.id)).toBeUndefined();
});

test("deleting a record in conflict also removes its edits", async () => {
  const { server, device } = await startServerAndDevice({ records: [record] });
  await device.editRecord(record.id, { notes: "mine" });
  server.addRecord({ ...record, version: 2 });
  await device.syncNow();

  await device.deleteRecord(record.id);
  await device.syncNow();

  expect(device.getItems()).toEqual([]);
  expect(server.getRecords()).toEqual([]);
});

test("deleting a record whose creation was refused queues nothing", async () => {
  const { server, device } = await startServerAndDevice();
  const id = await device.createRecord({});
  server.setMode("forbidden");
  await device.syncNow();

  await device.deleteRecord(id);

  expect(device.getItems()).toEqual([]);
  expect(device.getView(id)).toBeUndefined();
});

test("a retried deletion hides a record that was edited after the refusal", async () => {
  const { server, device } = await startServerAndDevice({ records: [record] });
  await device.deleteRecord(record.id);
  server.setMode("forbidden");
  await device.syncNow();
  await device.editRecord(record.id, { notes: "mine" });

  server.setMode("offline");
  await device.retryItem(device.getItems()[0].id);

  expect(device.getView(record.id)).toBeUndefined();
});

test("a replayed deletion does not remove a record that a transition has restored", async () => {
  const event = buildStatusEvent({
    from: "registered",
    to: "awaiting_transport",
    facilityId: buildFacility().id,
  });
  const { server, device } = await startServerAndDevice({ records: [record] });
  const answerDeletions = (response) =>
    server.setInterceptor(({ method }, getResponse) => (method === "DELETE" ? response : getResponse()));
  await device.deleteRecord(record.id);
  server.addRecord(applyStatusEvent(record, event));
  answerDeletions({ status: 500, body: { code: "server_error", message: "The response was lost." } });
  await device.syncNow();

  answerDeletions({ status: 204 });
  await device.syncNow();

  expect(device.getView(record.id)).toMatchObject({ status: "awaiting_transport", syncState: "synced" });
});
