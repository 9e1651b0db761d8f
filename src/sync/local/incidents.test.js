import { buildCapacity, buildIncident, buildRecord, buildUser } from "../../../dev/testing/builders";
import {
  holdNextResponse,
  isFeedRequest,
  isWriteRequest,
  startServerAndDevice,
  waitUntil,
} from "../../../dev/testing/devices";

const user = buildUser({ roles: ["receiver"], facilityId: buildCapacity().facilityId });

const getImmediateLimit = (device) => device.getDirectory().incidents[0].capacities[0]?.immediate;
const setImmediateLimit = (server, immediate) =>
  server.addIncident(buildIncident({ capacities: [buildCapacity({ immediate })] }));
const stateImmediateLimit = (device, immediate) =>
  device.stateCapacity(buildIncident().id, { immediate, delayed: 0, minor: 0 });

test("keeps a newer incident when a replayed response arrives", async () => {
  const { server, device } = await startServerAndDevice({ user });
  await stateImmediateLimit(device, 3);
  server.setMode("loseResponses");
  await device.syncNow();
  server.setMode("normal");
  setImmediateLimit(server, 8);
  await device.refreshDirectory();
  server.setInterceptor((request, getResponse) =>
    isWriteRequest(request) ? getResponse() : { status: 429, body: { code: "throttled", message: "" } },
  );

  await device.syncNow();

  expect(device.getItems()).toEqual([]);
  expect(getImmediateLimit(device)).toBe(8);
});

test.each([
  ["incident list", ({ path }) => path === "/incidents"],
  ["feed page", isFeedRequest],
])("keeps an acknowledged statement when an older %s arrives", async (_description, isDelayed) => {
  const { server, device } = await startServerAndDevice({ user });
  const heldResponse = holdNextResponse(server, isDelayed);
  const sync = device.syncNow();
  const releaseResponse = await heldResponse;
  await stateImmediateLimit(device, 3);
  await device.retryItem(device.getItems()[0].id);
  await waitUntil(() => device.getItems().length === 0);

  releaseResponse();
  await sync;

  expect(getImmediateLimit(device)).toBe(3);
});

test("accepts a restored server's incident at a lower revision", async () => {
  const records = [buildRecord(), buildRecord(), buildRecord()];
  const { server, device } = await startServerAndDevice({ user, records });
  server.restoreBackup([]);
  setImmediateLimit(server, 8);

  await device.refreshDirectory();

  expect(getImmediateLimit(device)).toBe(8);
});
