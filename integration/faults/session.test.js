import { createHmac } from "node:crypto";

import { jwtDecode } from "jwt-decode";

import { loadCredentials, saveCredentials } from "~/auth/credentials";

import { buildJpegCapture } from "../support/buildJpegCapture";
import { ACCOUNTS } from "../support/directory";
import { waitForEmptyOutbox } from "../support/waitForEmptyOutbox";
import { waitForValue } from "../support/waitForValue";
import { createDeferred } from "./support/createDeferred";
import {
  buildHtmlResponse,
  interceptRequests,
  isFeedRequest,
  isWriteRequest,
  waitForever,
} from "./support/interceptors";
import { setUpFixture } from "./support/setUpFixture";
import { reconnectAndUpload, waitForItemErrors, waitUntilLoaded } from "./support/waits";

const fixture = setUpFixture("session");

/** Returns `token` as the server would have issued it `ageSeconds` earlier. */
function backdateToken(token, ageSeconds) {
  const claims = jwtDecode(token);
  const payload = JSON.stringify({ ...claims, iat: claims.iat - ageSeconds, exp: claims.exp - ageSeconds });
  const [header, originalPayload] = token.split(".");
  const signContent = (content) =>
    `${content}.${createHmac("sha256", fixture.env.SECRET_KEY).update(content).digest("base64url")}`;
  // The server must reject the result for its age, not for its signature.
  expect(signContent(`${header}.${originalPayload}`)).toBe(token);
  return signContent(`${header}.${Buffer.from(payload).toString("base64url")}`);
}

async function backdateCredentials({ adapters: { keyStore } }, ageHours) {
  const ageSeconds = ageHours * 3600;
  const credentials = await loadCredentials(keyStore);
  await saveCredentials(keyStore, {
    ...credentials,
    accessToken: backdateToken(credentials.accessToken, ageSeconds),
    refreshToken: backdateToken(credentials.refreshToken, ageSeconds),
    refreshAt: credentials.refreshAt - ageSeconds * 1000,
  });
}

test("both tokens expire offline and the app restarts", async () => {
  const { id: editedId } = await fixture.createRecord();
  const phone = await fixture.openPhone();
  phone.setConnected(false);
  await phone.editRecord(editedId, { notes: "Before expiry" });
  await backdateCredentials(phone, 73);

  await phone.restartApp();
  expect(phone.getLockState().isLocked).toBe(true);
  await phone.getLockState().unlockWithDevice("Unlock");
  expect(phone.getLockState().isLocked).toBe(false);
  await waitUntilLoaded(phone);
  const createdId = await phone.createRecord({ notes: "After expiry" });
  await phone.addPhoto(createdId, buildJpegCapture("ECG"));

  phone.setConnected(true);
  await waitForValue(() => phone.getAuthState().phase, "signedOut");
  expect(phone.getAuthState()).toMatchObject({ signInError: "sessionEnded", unsentCount: 3 });
  await phone.signIn();
  await waitForEmptyOutbox(phone);
  const serverRecords = await fixture.listRecords();
  expect(Object.fromEntries(serverRecords.map((record) => [record.id, record]))).toMatchObject({
    [editedId]: { notes: "Before expiry" },
    [createdId]: { notes: "After expiry", photos: [{ caption: "ECG" }] },
  });
});

test.each([
  ["a timeout", waitForever],
  ["a 502", () => buildHtmlResponse(502)],
  ["an HTML 401", () => buildHtmlResponse(401)],
])("token refresh gets %s", async (_description, getResponse) => {
  const phone = await fixture.openPhone();
  const failRefresh = jest.fn(getResponse);
  interceptRequests(phone, ({ path }) => path === "/auth/token", failRefresh);
  await backdateCredentials(phone, 1);
  await phone.restartApp();
  await waitUntilLoaded(phone);

  const id = await phone.createRecord({});
  await waitForItemErrors(phone, ["network"]);

  expect(failRefresh).toHaveBeenCalled();
  expect(phone.getAuthState().phase).toBe("signedIn");
  await reconnectAndUpload(phone);
  expect(await fixture.listRecords()).toMatchObject([{ id }]);
});

test("user A signs out with unsent items and a download in flight; B signs in", async () => {
  await fixture.createRecord();
  const phone = await fixture.openPhone();
  phone.link.setConnected(false);
  const unsentId = await phone.createRecord({});
  await phone.addPhoto(unsentId, buildJpegCapture("ECG"));
  await fixture.createRecord();
  const downloadHeld = createDeferred();
  const downloadReleased = createDeferred();
  interceptRequests(
    phone,
    (request) => isWriteRequest(request) || isFeedRequest(request),
    async (request, getResponse) => {
      if (isWriteRequest(request)) return null;
      const response = await getResponse();
      downloadHeld.resolve();
      return downloadReleased.promise.then(() => response);
    },
  );
  const download = phone.syncNow();
  await downloadHeld.promise;
  const authorId = phone.getDirectory().user.id;

  await phone.getAuthState().signOut();
  expect(phone.getAuthState().unsentCount).toBe(2);
  // A crew with no assigned record may see none of the incident's records.
  await phone.signIn(ACCOUNTS.transport);
  const requests = [];
  phone.link.setInterceptor((request, getResponse) => {
    requests.push(request);
    return getResponse();
  });
  await phone.openIncident(fixture.incidentId);
  downloadReleased.resolve();
  await Promise.all([download, phone.syncNow()]);
  await waitUntilLoaded(phone);

  expect(phone.getDirectory().user.displayName).toBe("transport");
  expect(phone.getRecordsState().recordsById.size).toBe(0);
  expect(phone.getItems()).toEqual([]);
  expect(requests.filter(isWriteRequest)).toEqual([]);

  await phone.getAuthState().signOut();
  await phone.signIn(ACCOUNTS.responder);
  await waitForEmptyOutbox(phone);
  expect((await fixture.listRecords()).at(-1)).toMatchObject({
    id: unsentId,
    createdBy: authorId,
    photos: [{ caption: "ECG" }],
  });
});
