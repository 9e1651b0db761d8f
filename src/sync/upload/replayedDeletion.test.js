import { applyStatusEvent } from "~/domain/handover";

import { buildFacility, buildRecord, buildStatusEvent } from "../../../dev/testing/builders";
import { startServerAndDevice } from "../../../dev/testing/devices";

test("a replayed deletion does not remove a record that a transition has restored", async () => {
  const record = buildRecord();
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
