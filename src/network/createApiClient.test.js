import { inspect } from "node:util";

import { startScriptedServer } from "../../dev/fakes/startScriptedServer";
import { buildIncident, buildRecord, buildUser } from "../../dev/testing/builders";
import { createApiClient } from "./createApiClient";
import { NetworkError, SessionEndedError } from "./errors";

const incident = buildIncident();
const record = buildRecord({ lastName: "Okafor" });
const idempotencyKey = "item-1";

const READS = {
  getProfile: undefined,
  listIncidents: undefined,
  listFacilities: undefined,
  listUnits: undefined,
  getRecordFeed: { incidentId: incident.id },
};
const SINGLE_WRITES = {
  createIncident: { incident, idempotencyKey },
  putRecord: { record, idempotencyKey },
  deleteRecord: { recordId: record.id, idempotencyKey },
  assignUnit: { recordId: record.id, unitId: null, idempotencyKey },
};
const WRITES = { ...SINGLE_WRITES, putRecordBatch: [{ record, idempotencyKey }] };

const PROFILE_RESPONSE = { status: 200, body: buildUser() };
const UNAUTHENTICATED_RESPONSE = { status: 401, body: { code: "not_authenticated", message: "Expired." } };

let server;
let callbacks;
let clientController;

async function startClient(...responses) {
  server = await startScriptedServer(responses);
  callbacks = {
    getAccessToken: async () => "first-token",
    refreshAccessToken: jest.fn(async () => "second-token"),
    onSessionEnded: jest.fn(),
    onClockOffset: jest.fn(),
  };
  clientController = new AbortController();
  return createApiClient({ serverUrl: server.url, signal: clientController.signal, ...callbacks });
}

afterEach(() => server.close());

describe.each(Object.entries({ ...READS, ...WRITES }))("%s", (callName, argument) => {
  test.each([
    ["HTML with status 200", { status: 200, body: "<h1>Guest Wi-Fi</h1>" }],
    ["HTML with status 401", { status: 401, body: "<h1>Log in</h1>" }],
    ["HTML with status 403", { status: 403, body: "<h1>Blocked</h1>" }],
    ["truncated JSON", { status: 200, body: JSON.stringify(record).slice(0, -20) }],
    ["another service's JSON", { status: 200, body: { ok: true } }],
    ["another service's 204", { status: 204 }],
  ])("rejects %s as a network failure", async (_description, response) => {
    const client = await startClient(response);

    await expect(client[callName](argument)).rejects.toThrow(NetworkError);
    expect(callbacks.refreshAccessToken).not.toHaveBeenCalled();
    expect(callbacks.onClockOffset).not.toHaveBeenCalled();
  });
});

test("does not accept a redirect to a portal as a deletion", async () => {
  const client = await startClient({ status: 302, headers: { Location: "/portal" } }, { status: 200 });

  await expect(client.deleteRecord(WRITES.deleteRecord)).rejects.toThrow(NetworkError);
});

test.each([
  ["no result", []],
  ["another record's result", [{ status: 200, body: buildRecord() }]],
])("rejects a batch response with %s", async (_description, body) => {
  const client = await startClient({ status: 200, body });

  await expect(client.putRecordBatch(WRITES.putRecordBatch)).rejects.toThrow(NetworkError);
});

test("sends a batch gzipped", async () => {
  const results = [{ status: 201, body: record }];
  const client = await startClient({ status: 200, body: results });

  expect(await client.putRecordBatch(WRITES.putRecordBatch)).toEqual(results);
  expect(server.requests).toMatchObject([
    { headers: { "content-encoding": "gzip" }, body: WRITES.putRecordBatch },
  ]);
});

test("exposes the details of an API error", async () => {
  const client = await startClient({
    status: 409,
    body: { code: "version_conflict", message: "Stale.", record },
  });

  await expect(client.putRecord(WRITES.putRecord)).rejects.toMatchObject({
    name: "ApiError",
    status: 409,
    code: "version_conflict",
    record,
  });
});

test("keeps the token and patient data out of a network error", async () => {
  const client = await startClient("reset");

  const error = await client.putRecord(WRITES.putRecord).catch((reason) => reason);

  expect(error).toBeInstanceOf(NetworkError);
  expect(inspect(error, { depth: null })).not.toMatch(/first-token|Okafor/);
});

test("aborts a request in flight", async () => {
  const client = await startClient("pending");

  const request = client.getRecordFeed({ incidentId: incident.id });
  await new Promise(setImmediate);
  clientController.abort();

  await expect(request).rejects.toMatchObject({
    name: "NetworkError",
    message: expect.stringContaining("canceled"),
  });
});

test("sends no request after an abort", async () => {
  const client = await startClient({ status: 200, body: record });
  clientController.abort();

  await expect(client.putRecord(WRITES.putRecord)).rejects.toThrow(NetworkError);
  expect(server.requests).toEqual([]);
});

test.each(Object.entries(SINGLE_WRITES))("%s sends its idempotency key", async (callName, argument) => {
  const client = await startClient("reset");

  await Promise.allSettled([client[callName](argument)]);

  expect(server.requests[0].headers["idempotency-key"]).toBe(idempotencyKey);
});

describe("retries", () => {
  test.each([["reset"], [{ status: 502 }]])("repeats a read after %j", async (response) => {
    const client = await startClient(response, PROFILE_RESPONSE);

    expect(await client.getProfile()).toEqual(PROFILE_RESPONSE.body);
  });

  test("repeats a read only once", async () => {
    const client = await startClient("reset");

    await expect(client.getProfile()).rejects.toThrow(NetworkError);
    expect(server.requests).toHaveLength(2);
  });

  test.each(Object.entries(WRITES))("does not repeat %s", async (callName, argument) => {
    const client = await startClient("reset");

    await expect(client[callName](argument)).rejects.toThrow(NetworkError);
    expect(server.requests).toHaveLength(1);
  });
});

describe("status 401", () => {
  test("repeats the request with a refreshed token", async () => {
    const client = await startClient(UNAUTHENTICATED_RESPONSE, PROFILE_RESPONSE);

    await client.getProfile();

    const authorizations = server.requests.map(({ headers }) => headers.authorization);
    expect(authorizations).toEqual(["Bearer first-token", "Bearer second-token"]);
  });

  test("ends the session if the refreshed token is also rejected", async () => {
    const client = await startClient(UNAUTHENTICATED_RESPONSE);

    await expect(client.getProfile()).rejects.toThrow(SessionEndedError);
    expect(callbacks.refreshAccessToken).toHaveBeenCalledTimes(1);
    expect(callbacks.onSessionEnded).toHaveBeenCalledTimes(1);
  });

  test("stops waiting for the refresh when it is aborted", async () => {
    const client = await startClient(UNAUTHENTICATED_RESPONSE);
    callbacks.refreshAccessToken.mockImplementation(() => {
      setImmediate(() => clientController.abort());
      return new Promise(() => {});
    });

    await expect(client.getProfile()).rejects.toThrow(NetworkError);
  });

  test("keeps the session if the refresh gets no response", async () => {
    const client = await startClient(UNAUTHENTICATED_RESPONSE);
    callbacks.refreshAccessToken.mockRejectedValue(new NetworkError("Timeout."));

    await expect(client.getProfile()).rejects.toThrow(NetworkError);
    expect(callbacks.onSessionEnded).not.toHaveBeenCalled();
  });
});

test("reports the clock offset from the Date header", async () => {
  const hourMs = 3_600_000;
  const headers = { Date: new Date(Date.now() + 26 * hourMs).toUTCString() };
  const client = await startClient({ ...PROFILE_RESPONSE, headers });

  await client.getProfile();

  const [offsetMs] = callbacks.onClockOffset.mock.lastCall;
  expect(offsetMs / hourMs).toBeCloseTo(26, 1);
});

test("takes no clock offset from a held request", async () => {
  const client = await startClient({ status: 200, body: { cursor: "2", incidentIds: [] } });

  await client.getChanges({ cursor: "1", wait: true });

  expect(callbacks.onClockOffset).not.toHaveBeenCalled();
});
