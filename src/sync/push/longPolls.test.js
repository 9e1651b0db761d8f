import { buildNotifiedRecord, receiver } from "../../../dev/testing/alertScenarios";
import { createFakeAdapters } from "../../../dev/fakes/createFakeAdapters";
import { buildRecord } from "../../../dev/testing/builders";
import {
  holdNextResponse,
  isFeedRequest,
  openDevice,
  startServer,
  startServerAndDevice,
  waitUntil,
} from "../../../dev/testing/devices";
import { createLongPollGateway } from "./createLongPollGateway";

const isWaitRequest = ({ query }) => query.wait === "true";
const isFeedWaitRequest = (request) => isFeedRequest(request) && isWaitRequest(request);

describe("the feed", () => {
  async function startWithHeldRequest() {
    const { server, device } = await startServerAndDevice();
    device.session.start();
    await device.syncNow();
    return { server, device, heldRequest: holdNextResponse(server, isFeedWaitRequest) };
  }

  test("waits again at the same cursor after a 204", async () => {
    const { server, heldRequest } = await startWithHeldRequest();
    const releaseResponse = await heldRequest;
    const requestCount = server.requests.length;

    releaseResponse();
    await waitUntil(() => server.requests.length > requestCount);

    expect(server.requests[requestCount].query).toEqual(server.requests[requestCount - 1].query);
  });

  test("syncNow does not wait for a held request", async () => {
    const { server, device, heldRequest } = await startWithHeldRequest();
    await heldRequest;
    const { id } = server.addRecord(buildRecord());

    await device.syncNow();

    expect(device.getView(id)).toBeDefined();
  });

  test("checks the connection without waiting after connectivity reports a loss", async () => {
    const { server, device, heldRequest } = await startWithHeldRequest();
    await heldRequest;

    device.adapters.connectivity.setConnected(false);
    await waitUntil(() => !device.getSyncState().isOffline);

    expect(isWaitRequest(server.requests.at(-1))).toBe(false);
  });

  test("discards a delayed page that a pushed download has overtaken", async () => {
    const { server, device, heldRequest } = await startWithHeldRequest();
    const { id, incidentId } = server.addRecord(buildRecord());
    const releaseResponse = await heldRequest;
    server.removeRecord(id);
    const laterRecord = server.addRecord(buildRecord());
    device.adapters.pushGateway.emitMessage({ incidentIds: [incidentId] });
    await waitUntil(() => device.getView(laterRecord.id));

    const nextRequest = holdNextResponse(server, isFeedRequest);
    releaseResponse();
    await nextRequest;

    expect(device.getView(id)).toBeUndefined();
  });
});

describe("the long-poll gateway", () => {
  async function startWithGateway() {
    const server = await startServer();
    const adapters = { ...createFakeAdapters(), createPushGateway: createLongPollGateway };
    const device = await openDevice(server, { user: receiver, adapters });
    device.session.start();
    await device.syncNow();
    return { server, device };
  }

  test("delivers a patient while no incident is open", async () => {
    const { server, device } = await startWithGateway();

    server.addRecord(buildNotifiedRecord());
    await waitUntil(() => device.getInbox().records.length === 1);

    expect(server.requests.findLast(isWaitRequest)).toMatchObject({
      path: "/changes",
      query: { since: "0.0" },
    });
  });

  test("reports a lost connection and continues after it returns", async () => {
    const { server, device } = await startWithGateway();
    server.setMode("captivePortal");
    await waitUntil(() => device.getSyncState().isOffline);

    server.addRecord(buildNotifiedRecord());
    server.setMode("normal");
    await waitUntil(() => device.getInbox().records.length === 1);

    expect(device.getSyncState().isOffline).toBe(false);
  });
});
