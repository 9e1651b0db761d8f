import { createUserSession } from "~/app/createUserSession";
import { loadCredentials } from "~/auth/credentials";
import { SessionEndedError } from "~/network/errors";
import { deleteDataKey } from "~/storage/dataKey";

import { createFakeAdapters } from "../../dev/fakes/createFakeAdapters";
import { createFakeDatabase } from "../../dev/fakes/createFakeDatabase";
import { startInMemoryServer } from "../../dev/in-memory-server";
import { buildIncident, buildRecord, buildUser } from "../../dev/testing/builders";
import { corruptRows } from "../../dev/testing/deviceDatabase";
import { waitUntil } from "../../dev/testing/devices";
import { createAuthStore } from "./createAuthStore";

const user = buildUser({ roles: ["supervisor"] });
const otherUser = buildUser({ id: "00000000-0000-4000-8000-0000000000b0" });

let server;
let adapters;
let store;
let createSessionSpy;

beforeEach(async () => {
  server = await startInMemoryServer();
  adapters = createFakeAdapters();
  createSessionSpy = jest.fn(createUserSession);
  await startApp();
});

afterEach(async () => {
  await stopApp();
  await server.close();
});

function startApp() {
  store = createAuthStore({ adapters, serverUrl: server.url, createUserSession: createSessionSpy });
  return store.getState().restoreSession();
}

function stopApp() {
  return store.getState().session?.close({ erase: false });
}

async function restartApp() {
  await stopApp();
  await startApp();
}

function signIn(profile = user) {
  server.addUser(profile);
  adapters.signInBrowser.setAuthorizationCode(server.createAuthorizationCode(profile.id));
  return store.getState().signIn();
}

function getSessionState(storeName) {
  return store.getState().session.stores[storeName].getState();
}

async function signInWithUnsentItem() {
  await signIn();
  server.setMode("offline");
  await getSessionState("directory").createIncident({ name: "Marathon", type: "event", locationText: "" });
}

function failKeyStoreOnce(methodName) {
  jest.spyOn(adapters.keyStore, methodName).mockRejectedValueOnce(new Error("Keychain is unavailable."));
}

describe("sign-in", () => {
  test("opens a session with the server's profile", async () => {
    await signIn();

    expect(store.getState().phase).toBe("signedIn");
    expect(getSessionState("directory").user).toEqual(user);
  });

  test.each([
    ["is cancelled", null, null],
    ["has an invalid code", "invalid-code", "failed"],
  ])("stores nothing when it %s", async (_description, code, signInError) => {
    adapters.signInBrowser.setAuthorizationCode(code);

    await store.getState().signIn();

    expect(store.getState()).toMatchObject({ phase: "signedOut", signInError });
    expect(adapters.keyStore.getKeys()).toEqual([]);
  });

  test("opens one browser for a double tap", async () => {
    const requestSpy = jest.spyOn(adapters.signInBrowser, "requestAuthorizationCode");

    await Promise.all([store.getState().signIn(), store.getState().signIn()]);

    expect(requestSpy).toHaveBeenCalledTimes(1);
  });
});

describe("cold start", () => {
  test("restores the session offline although its tokens are no longer valid", async () => {
    await signInWithUnsentItem();
    server.revokeSessions();

    await restartApp();

    expect(getSessionState("directory").user).toEqual(user);
    expect(getSessionState("sync").items).toHaveLength(1);
  });

  test("discards credentials that outlived a reinstall", async () => {
    await signIn();
    adapters = { ...adapters, database: createFakeDatabase() };

    await restartApp();

    expect(store.getState().phase).toBe("signedOut");
    expect(adapters.keyStore.getKeys()).toEqual([]);
  });
});

describe("sign-out", () => {
  test("erases the keys and the database offline", async () => {
    await signIn();
    server.setMode("offline");

    await store.getState().signOut();

    expect(store.getState()).toMatchObject({ phase: "signedOut", session: null, signInError: null });
    expect(adapters.keyStore.getKeys()).toEqual([]);
    expect(adapters.database.getNames()).toEqual([]);
  });

  test.each([
    ["files", "deleteDirectory"],
    ["database", "remove"],
    ["keyStore", "deleteItem"],
  ])("finishes at the next start an erasure that stopped at %s.%s", async (adapterName, methodName) => {
    await signIn();
    server.setMode("offline");
    // A killed process never continues after the call.
    const methodSpy = jest
      .spyOn(adapters[adapterName], methodName)
      .mockReturnValueOnce(new Promise(() => {}));
    store.getState().signOut();
    await waitUntil(() => methodSpy.mock.calls.length > 0);

    await startApp();

    expect(store.getState().phase).toBe("signedOut");
    expect(adapters.keyStore.getKeys()).toEqual([]);
    expect(adapters.database.getNames()).toEqual([]);
  });

  test("revokes the refresh token", async () => {
    await signIn();
    const { refreshToken } = await loadCredentials(adapters.keyStore);
    const findRevocation = () => server.requests.find(({ path }) => path === "/auth/revoke");

    await store.getState().signOut();
    await waitUntil(findRevocation);

    expect(findRevocation().body.token).toBe(refreshToken);
  });

  test("keeps unsent items for their author only", async () => {
    await signInWithUnsentItem();
    await store.getState().signOut();
    server.setMode("forbidden");

    await signIn(otherUser);
    expect(getSessionState("sync").items).toEqual([]);
    await store.getState().signOut();

    await signIn(user);
    expect(getSessionState("sync").items).toHaveLength(1);
  });
});

describe("rejected tokens", () => {
  test("stays signed in when only the access token has expired", async () => {
    await signInWithUnsentItem();
    server.expireAccessTokens();
    server.setMode("normal");

    await getSessionState("sync").syncNow();

    expect(getSessionState("sync").items).toEqual([]);
  });

  test("returns to sign-in with the unsent count when the session has ended", async () => {
    await signInWithUnsentItem();
    server.revokeSessions();
    server.setMode("normal");

    await getSessionState("sync").syncNow();
    await waitUntil(() => store.getState().phase === "signedOut");

    expect(store.getState()).toMatchObject({ signInError: "sessionEnded", unsentCount: 1 });
    expect(await loadCredentials(adapters.keyStore)).toBeNull();
  });

  test("keeps synced records for the next sign-in when the session has ended", async () => {
    const record = buildRecord();
    server.addIncident(buildIncident());
    server.addRecord(record);
    await signIn();
    await getSessionState("records").openIncident(record.incidentId);
    await getSessionState("sync").syncNow();
    server.revokeSessions();
    await getSessionState("sync").syncNow();
    await waitUntil(() => store.getState().phase === "signedOut");

    // The next session starts offline, so its records come from the database.
    createSessionSpy.mockImplementationOnce(async (options) => {
      server.setMode("offline");
      return createUserSession(options);
    });
    await signIn();
    await getSessionState("records").openIncident(record.incidentId);

    expect([...getSessionState("records").recordsById.keys()]).toEqual([record.id]);
  });

  test("ignores a late rejection of the previous user's session", async () => {
    await signIn();
    const [{ onSessionEnded }] = createSessionSpy.mock.lastCall;
    await store.getState().signOut();
    await signIn(otherUser);

    onSessionEnded(new SessionEndedError({ isDeviceRevoked: true }));

    expect(store.getState().phase).toBe("signedIn");
  });
});

describe("the unsent count after a sign-out", () => {
  beforeEach(async () => {
    await signInWithUnsentItem();
    await store.getState().signOut();
    server.setMode("normal");
  });

  test("survives a restart", async () => {
    await restartApp();

    expect(store.getState()).toMatchObject({ phase: "signedOut", unsentCount: 1 });
  });

  test("survives another user's session", async () => {
    await signIn(otherUser);
    await store.getState().signOut();

    expect(store.getState()).toMatchObject({ phase: "signedOut", unsentCount: 1 });
  });

  test("is cleared once its author has uploaded the items", async () => {
    await signIn();
    await waitUntil(() => getSessionState("sync").items.length === 0);
    await store.getState().signOut();

    expect(store.getState()).toMatchObject({ phase: "signedOut", unsentCount: 0 });
  });
});

describe("storage errors", () => {
  test.each([
    ["getItem", restartApp],
    ["setItem", () => store.getState().signOut()],
  ])("deletes nothing when the key store's %s fails once", async (methodName, runAction) => {
    await signInWithUnsentItem();
    failKeyStoreOnce(methodName);

    await runAction();
    expect(store.getState()).toMatchObject({ phase: "storageError", storageError: "unavailable" });

    await store.getState().restoreSession();
    expect(getSessionState("sync").items).toHaveLength(1);
  });

  test("stays signed in with a corrupt outbox item", async () => {
    await signInWithUnsentItem();
    await corruptRows({ adapters, session: store.getState().session }, "outbox");

    await restartApp();
    await getSessionState("sync").syncNow();

    expect(store.getState().phase).toBe("signedIn");
    expect(getSessionState("sync").items).toMatchObject([{ lastError: "item_corrupt" }]);
  });

  test("replaces a corrupt profile through a sign-in that keeps the unsent items", async () => {
    await signInWithUnsentItem();
    await corruptRows({ adapters, session: store.getState().session }, "named_values", { name: "user" });

    await restartApp();
    expect(store.getState()).toMatchObject({ phase: "signedOut", unsentCount: 1 });
    server.setMode("forbidden");
    await signIn();

    expect(getSessionState("sync").items).toHaveLength(1);
  });

  test("reports a lost data key with the unsent count and keeps the database", async () => {
    await signInWithUnsentItem();
    await deleteDataKey({ keyStore: adapters.keyStore, userId: user.id });

    await restartApp();

    expect(store.getState()).toMatchObject({
      phase: "storageError",
      storageError: "keyLost",
      unsentCount: 1,
    });
    expect(adapters.database.getNames()).toHaveLength(1);
  });

  test("erases unreadable data on request", async () => {
    await signInWithUnsentItem();
    await deleteDataKey({ keyStore: adapters.keyStore, userId: user.id });
    await restartApp();

    await store.getState().eraseUnreadableData();

    expect(store.getState().phase).toBe("signedOut");
    expect(adapters.database.getNames()).toEqual([]);
  });
});
