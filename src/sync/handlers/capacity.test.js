import { randomUUID } from "node:crypto";

import { buildCapacity, buildIncident, buildUser } from "../../../dev/testing/builders";
import { openSyncedDevice, restartDevice, startServerAndDevice } from "../../../dev/testing/devices";

const { id: incidentId } = buildIncident();
const { facilityId } = buildCapacity();
const user = buildUser({ id: randomUUID(), roles: ["receiver"], facilityId });
const limits = { immediate: 3, delayed: 5, minor: 20 };

const getCapacities = (device) => device.getDirectory().incidents[0].capacities;

test("delivers an offline statement to a responder after a restart", async () => {
  const { server, device } = await startServerAndDevice({ user });
  await device.stateCapacity(incidentId, limits);
  const restartedDevice = await restartDevice(server, device, { user });
  expect(getCapacities(restartedDevice)).toMatchObject([limits]);

  await restartedDevice.syncNow();

  expect(restartedDevice.getItems()).toEqual([]);
  expect(getCapacities(await openSyncedDevice(server))).toMatchObject([{ ...limits, facilityId }]);
});

test("replaces an unsent statement with the next one", async () => {
  const { device } = await startServerAndDevice({ user });
  await device.stateCapacity(incidentId, limits);

  await device.stateCapacity(incidentId, { ...limits, immediate: 1 });

  expect(device.getItems()).toMatchObject([{ payload: { immediate: 1 } }]);
});

test("removes a refused statement from the local view", async () => {
  const { server, device } = await startServerAndDevice({ user });
  await device.stateCapacity(incidentId, limits);
  server.setMode("forbidden");

  await device.syncNow();

  expect(device.getItems()).toMatchObject([{ entity: "capacity", state: "failed" }]);
  expect(getCapacities(device)).toEqual([]);
});
