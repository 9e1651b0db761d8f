import { buildIncident, buildRecord, buildUser } from "../../../dev/testing/builders";
import { isWriteRequest, rejectRequests, startServerAndDevice } from "../../../dev/testing/devices";

const { id: incidentId } = buildIncident();
const record = buildRecord();
const notificationFields = { facilityId: "facility-a", etaMinutes: 10 };

const startAsSupervisor = () =>
  startServerAndDevice({ records: [record], user: buildUser({ roles: ["supervisor"] }) });
const getIncidentStatus = (device) => device.getDirectory().incidents[0].status;
const getWrittenResources = (server) =>
  server.requests.filter(isWriteRequest).map(({ path }) => path.split("/").at(-1));

test("closes an incident at once, and uploads the closure after its records", async () => {
  const { server, device } = await startAsSupervisor();
  const recordId = await device.createRecord({});
  await device.notifyFacility(recordId, notificationFields);
  await device.closeIncident(incidentId);
  expect(getIncidentStatus(device)).toBe("closed");

  await device.syncNow();

  expect(getWrittenResources(server)).toEqual([recordId, "notifications", "close"]);
  expect(device.getItems()).toEqual([]);
  expect(getIncidentStatus(device)).toBe("closed");
});

test.each([
  { status: 400, code: "validation_error", isClosureSent: true },
  { status: 403, code: "permission_denied", isClosureSent: true },
  { status: 500, code: "server_error", isClosureSent: false },
])(
  "after $code for a record's creation, isClosureSent is $isClosureSent",
  async ({ isClosureSent, ...error }) => {
    const { server, device } = await startAsSupervisor();
    await device.notifyFacility(await device.createRecord({}), notificationFields);
    await device.closeIncident(incidentId);
    rejectRequests(server, ({ method }) => method === "PUT", error);

    await device.syncNow();

    expect(getWrittenResources(server).includes("close")).toBe(isClosureSent);
  },
);

test("uploads a closure, a reopening and a later write in order", async () => {
  const { server, device } = await startAsSupervisor();
  await device.editRecord(record.id, { notes: "Before the closure" });
  await device.closeIncident(incidentId);
  await device.reopenIncident(incidentId);
  await device.notifyFacility(record.id, notificationFields);

  await device.syncNow();

  expect(getWrittenResources(server)).toEqual([record.id, "close", "reopen", "notifications"]);
  expect(getIncidentStatus(device)).toBe("active");
});

test("retries the items refused with incident_closed after a reopening", async () => {
  const { server, device } = await startAsSupervisor();
  await device.notifyFacility(record.id, notificationFields);
  await device.changeStatus(record.id, { to: "in_transport" });
  server.addIncident(buildIncident({ status: "closed" }));
  await device.syncNow();
  expect(device.getItems().map(({ lastError }) => lastError)).toEqual(["incident_closed", "incident_closed"]);

  await device.reopenIncident(incidentId);
  await device.syncNow();

  expect(device.getItems()).toEqual([]);
  expect(server.getRecord(record.id).status).toBe("in_transport");
});

test("shows the incident as active after a refused closure", async () => {
  const { server, device } = await startAsSupervisor();
  await device.closeIncident(incidentId);
  server.setMode("forbidden");

  await device.syncNow();

  expect(device.getItems()).toMatchObject([{ entity: "incidentClosure", state: "failed" }]);
  expect(getIncidentStatus(device)).toBe("active");
});
