import { buildFacility, buildIncident, buildUnit, buildUser } from "../../dev/testing/builders";
import {
  holdNextResponse,
  openDevice,
  openSyncedDevice,
  restartDevice,
  startServer,
  startServerAndDevice,
  waitUntil,
} from "../../dev/testing/devices";

test("serves the cached directory after a restart without a network", async () => {
  const server = await startServer();
  const [facility, unit] = [server.addFacility(buildFacility()), server.addUnit(buildUnit())];
  const device = await restartDevice(server, await openSyncedDevice(server));

  server.setMode("offline");
  await device.refreshDirectory();

  expect(device.getDirectory()).toMatchObject({
    user: buildUser(),
    incidents: [{ id: buildIncident().id }],
    facilities: [facility],
    units: [unit],
    loadState: "ready",
  });
});

test("reports an error while nothing is cached, and retries by itself", async () => {
  const server = await startServer();
  server.setMode("offline");
  const device = await openDevice(server);
  expect(device.getDirectory().loadState).toBe("loading");

  device.session.start();
  await waitUntil(() => device.getDirectory().loadState === "error");
  server.setMode("normal");
  await waitUntil(() => device.getDirectory().loadState === "ready");

  expect(device.getDirectory().incidents).toHaveLength(1);
});

test("keeps a new incident when a list requested before its upload arrives", async () => {
  const server = await startServer();
  const device = await openDevice(server, { user: buildUser({ roles: ["supervisor"] }) });
  const hold = holdNextResponse(server, ({ path }) => path === "/incidents");
  device.session.start();
  const releaseList = await hold;
  const id = await device.createIncident({ name: "Flood", type: "evacuation" });
  await waitUntil(() => device.getItems().length === 0);
  const getIncidentIds = () => device.getDirectory().incidents.map((incident) => incident.id);

  releaseList();
  await waitUntil(() => getIncidentIds().includes(buildIncident().id));

  expect(getIncidentIds()).toContain(id);
});

test("retains an unlisted incident only while it has unsent items", async () => {
  const { server, device } = await startServerAndDevice();
  await device.createRecord({});
  server.addIncident(buildIncident({ participantIds: [] }));

  await device.refreshDirectory();
  expect(device.getDirectory().incidents).toHaveLength(1);
  await device.discardItem(device.getItems()[0].id);
  await device.refreshDirectory();

  expect(device.getDirectory().incidents).toEqual([]);
});
