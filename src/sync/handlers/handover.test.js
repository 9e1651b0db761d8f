// The behaviour that status events, notifications and replies share.
import { buildNotification, buildRecord, buildUser } from "../../../dev/testing/builders";
import {
  isFeedRequest,
  isWriteRequest,
  rejectRequests,
  startServerAndDevice,
} from "../../../dev/testing/devices";

const notification = buildNotification();
const { facilityId } = notification;
const user = buildUser({ roles: ["responder", "receiver"], facilityId });
const initialFields = {
  status: "in_transport",
  destinationFacilityId: facilityId,
  statusEvents: [],
  notifications: [notification],
};
const record = buildRecord(initialFields);

describe.each([
  {
    entity: "statusEvent",
    queueWrite: (device) => device.changeStatus(record.id, { to: "arrived" }),
    expected: {
      status: "arrived",
      statusEvents: [{ from: "in_transport", to: "arrived", facilityId, byName: user.displayName }],
    },
    badRequestCode: "invalid_transition",
  },
  {
    entity: "notification",
    queueWrite: (device) => device.notifyFacility(record.id, { facilityId, etaMinutes: 5 }),
    expected: { notifications: [{ cancellationReason: "resent" }, { status: "pending", etaMinutes: 5 }] },
    badRequestCode: "validation_error",
  },
  {
    entity: "reply",
    queueWrite: (device) =>
      device.replyToNotification(record.id, notification.id, { status: "diverted", reply: "CT down" }),
    expected: {
      destinationFacilityId: null,
      statusEvents: [{ to: "awaiting_transport" }],
      notifications: [{ status: "diverted", reply: "CT down" }],
    },
    badRequestCode: "validation_error",
  },
])("a $entity item", ({ entity, queueWrite, expected, badRequestCode }) => {
  async function startWithQueuedWrite() {
    const { server, device } = await startServerAndDevice({ records: [record], user });
    await queueWrite(device);
    return { server, device };
  }

  test("is in the view before it uploads", async () => {
    const { device } = await startWithQueuedWrite();

    expect(device.getView(record.id)).toMatchObject({ ...expected, syncState: "queued" });
  });

  test("stays in the view after its acknowledgement while the feed fails", async () => {
    const { server, device } = await startWithQueuedWrite();
    rejectRequests(server, isFeedRequest, { status: 500, code: "server_error" });

    await device.syncNow();

    expect(server.getRecord(record.id)).toMatchObject(expected);
    expect(device.getView(record.id)).toMatchObject({ ...expected, syncState: "synced" });
  });

  test("is applied once if the feed delivers it before the acknowledgement", async () => {
    const { server, device } = await startWithQueuedWrite();
    server.setInterceptor((request, getResponse) => {
      const response = getResponse();
      return isWriteRequest(request) ? { status: 502 } : response;
    });

    await device.syncNow();
    await device.syncNow();

    const { revision } = server.getRecord(record.id);
    expect(device.getView(record.id)).toMatchObject({ ...expected, revision, syncState: "queued" });
  });

  test.each([
    [403, "permission_denied"],
    [409, "stale_status"],
    [400, badRequestCode],
  ])("leaves the view and blocks nothing after %i %s", async (status, code) => {
    const { server, device } = await startWithQueuedWrite();
    await device.assignUnit(record.id, "unit-a");
    rejectRequests(server, (request) => isWriteRequest(request) && !request.path.endsWith("/assignment"), {
      status,
      code,
    });

    await device.syncNow();

    expect(device.getItems()).toMatchObject([{ entity, state: "failed", lastError: code }]);
    expect(device.getView(record.id)).toMatchObject(initialFields);
    expect(server.getRecord(record.id).unitId).toBe("unit-a");
  });
});

test("queues one event for two concurrent changes to the same status", async () => {
  const { device } = await startServerAndDevice({ records: [record] });
  const markArrived = () => device.changeStatus(record.id, { to: "arrived" });

  await Promise.all([markArrived(), markArrived()]);

  expect(device.getItems()).toHaveLength(1);
});
