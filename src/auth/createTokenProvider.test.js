import { NetworkError, SessionEndedError } from "~/network/errors";

import { startInMemoryServer } from "../../dev/in-memory-server";
import { buildUser } from "../../dev/testing/builders";
import { createTokenProvider } from "./createTokenProvider";
import { addRefreshTime } from "./credentials";
import { revokeCredentials } from "./revokeCredentials";

const HOUR_MS = 3_600_000;

let server;
let tokens;

beforeEach(async () => {
  server = await startInMemoryServer();
  const response = server.addUser(buildUser());
  tokens = { accessToken: response.access_token, refreshToken: response.refresh_token };
});

afterEach(() => {
  jest.restoreAllMocks();
  return server.close();
});

function createProvider() {
  return createTokenProvider({ serverUrl: server.url, tokens: addRefreshTime(tokens) });
}

function shiftClock(offsetMs) {
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + offsetMs);
}

test.each([0, 26, -26])(
  "does not refresh a new token when the device clock is off by %i hours",
  async (hours) => {
    shiftClock(hours * HOUR_MS);

    expect(await createProvider().getAccessToken()).toBe(tokens.accessToken);
    expect(server.requests).toEqual([]);
  },
);

test("refreshes an expired token once before using it", async () => {
  const provider = createProvider();
  shiftClock(HOUR_MS);

  const accessToken = await provider.getAccessToken();

  expect(accessToken).not.toBe(tokens.accessToken);
  expect(await provider.getAccessToken()).toBe(accessToken);
});

test("shares one refresh between concurrent and late rejections of a token", async () => {
  const provider = createProvider();
  const refreshToken = () => provider.refreshAccessToken(tokens.accessToken);

  const concurrentTokens = await Promise.all([refreshToken(), refreshToken()]);
  const lateToken = await refreshToken();

  expect(concurrentTokens).toEqual([lateToken, lateToken]);
  expect(server.requests).toHaveLength(1);
});

test("refreshes again after a network failure", async () => {
  const provider = createProvider();
  server.setMode("offline");
  await expect(provider.refreshAccessToken(tokens.accessToken)).rejects.toThrow(NetworkError);

  server.setMode("normal");

  expect(await provider.refreshAccessToken(tokens.accessToken)).not.toBe(tokens.accessToken);
});

test("cannot refresh revoked credentials", async () => {
  await revokeCredentials({ serverUrl: server.url, credentials: tokens });

  await expect(createProvider().refreshAccessToken(tokens.accessToken)).rejects.toThrow(SessionEndedError);
});
