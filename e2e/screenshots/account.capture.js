import { SERVER_URL } from "../support/environment.js";
import { createRecord, getButton, getVisibleText, setAirplaneMode } from "../support/screens.js";
import { openLoginPopup, signIn, submitLogin } from "../support/signIn.js";
import { captureState } from "./captureState.js";
import { deleteDataKey } from "./deviceStorage.js";
import { RESPONDER, test } from "./fieldFixtures.js";
import { buildErrorResponse, holdRequests } from "./responses.js";

/** Does what the preview's control panel does, which a phone-sized window does not show. */
function resumeApp(page, options) {
  return page.evaluate(({ hasPasscode, shouldLock }) => {
    localStorage.setItem("preview.hasPasscode", hasPasscode);
    new BroadcastChannel("preview.resume").postMessage({ shouldLock });
  }, options);
}

async function captureLostKey(page, nameSuffix) {
  await deleteDataKey(page);
  await page.reload();
  await getButton(page, "Erase and sign in again").waitFor();
  await captureState(page, `storage-key-lost-${nameSuffix}`);
  await getButton(page, "Erase and sign in again").click();
  await captureState(page, `storage-erase-${nameSuffix}`);
}

test("sign-in and no access", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Sign in with your organisation").waitFor();
  await captureState(page, "sign-in");

  const popup = await openLoginPopup(page);
  await captureState(page, "sign-in-loading");
  await popup.close();

  await page.route(`${SERVER_URL}/auth/token`, (route) => route.abort(), { times: 1 });
  await submitLogin(page, "no_role");
  await getButton(page, "Retry sign-in").waitFor();
  await captureState(page, "sign-in-failed");

  await signIn(page, "no_role");
  await getButton(page, "Check again").click();
  await getVisibleText(page, "Your account still has no role.").waitFor();
  await captureState(page, "no-access");

  await setAirplaneMode(page, true);
  await getButton(page, "Check again").click();
  await getVisibleText(page, "Could not check").waitFor();
  await captureState(page, "no-access-offline");
});

test("unavailable storage", async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem("credentials", "unreadable"));
  await page.goto("/");
  await getButton(page, "Retry").waitFor();
  await captureState(page, "storage-unavailable");
});

test("drawer, lock and lost key", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await createRecord(page, { Triage: "Minor" });
  await getButton(page, "Menu").click();
  await captureState(page, "drawer");
  await getButton(page, "Sign out").click();
  await captureState(page, "sign-out-unsent");
  await getButton(page, "Stay signed in").click();

  await resumeApp(page, { hasPasscode: true, shouldLock: true });
  await captureState(page, "lock");
  await getButton(page, "Unlock").click();
  await resumeApp(page, { hasPasscode: false, shouldLock: false });
  await captureState(page, "passcode-warning");
  await resumeApp(page, { hasPasscode: false, shouldLock: true });
  await captureState(page, "lock-without-passcode");
  await submitLogin(page, RESPONDER);
  await getVisibleText(page, "Not unlocked").waitFor();
  await captureState(page, "lock-failed");

  await captureLostKey(page, "unsent");
});

test("a failed unlock and a lost key with nothing unsent", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await page.evaluate(() => sessionStorage.setItem("preview.unlockFailure", "true"));
  await resumeApp(page, { hasPasscode: true, shouldLock: true });
  await getVisibleText(page, "Not unlocked").waitFor();
  await captureState(page, "lock-device-failed");

  await captureLostKey(page, "all-sent");
});

test("the location in the drawer", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await getButton(page, "Menu").click();
  await getVisibleText(page, "Off. Tap to turn on").click();
  await getVisibleText(page, "Added to new records").waitFor();
  await captureState(page, "drawer-location-granted");

  await page.evaluate(() => sessionStorage.setItem("preview.locationFailure", "true"));
  await resumeApp(page, { hasPasscode: true, shouldLock: false });
  await getVisibleText(page, "Unavailable. Check settings").waitFor();
  await captureState(page, "drawer-location-unavailable");
});

test("incident picker and new incident", async ({ incident, page }) => {
  const incidentsUrl = `${SERVER_URL}/incidents`;
  const failRequests = await holdRequests(page, "/incidents");
  // This feed also delivers incidents.
  await holdRequests(page, "/changes*");
  await page.goto("/");
  await signIn(page, "supervisor");
  await getVisibleText(page, "Loading incidents").waitFor();
  await captureState(page, "incident-picker-loading");

  failRequests();
  await getButton(page, "Retry").waitFor();
  await captureState(page, "incident-picker-error");

  await page.route(incidentsUrl, (route) => route.fulfill({ json: [] }));
  await page.reload();
  await getVisibleText(page, "No active incidents").waitFor();
  await captureState(page, "incident-picker-empty");

  await page.unroute(incidentsUrl);
  await page.reload();
  await getVisibleText(page, incident.name).waitFor();
  await captureState(page, "incident-picker");
  await getButton(page, "Not now").click();
  await setAirplaneMode(page, true);
  await captureState(page, "incident-picker-offline");

  await getButton(page, "New incident").click();
  await captureState(page, "new-incident");
  await getButton(page, "Start incident").click();
  await captureState(page, "new-incident-invalid");
});

test("unlocking with an account", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await resumeApp(page, { hasPasscode: false, shouldLock: true });
  await getVisibleText(page, "Sign in to confirm").waitFor();
  await resumeApp(page, { hasPasscode: true, shouldLock: false });
  await getVisibleText(page, "passcode is new").waitFor();
  await captureState(page, "lock-new-passcode");

  await submitLogin(page, "transport");
  await getVisibleText(page, "can unlock").waitFor();
  await captureState(page, "lock-other-account");
});

test("signing out and an ended session", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await getButton(page, "Menu").click();
  await getButton(page, "Sign out").click();
  await captureState(page, "sign-out");
  await getButton(page, "Stay signed in").click();
  await page.reload();

  await page.route(`${SERVER_URL}/auth/token`, (route) =>
    route.fulfill({ status: 400, json: { error: "invalid_grant" } }),
  );
  await page.route(`${SERVER_URL}/records/*`, (route) =>
    route.fulfill(buildErrorResponse("not_authenticated")),
  );
  await createRecord(page, { Triage: "Minor" });
  await getVisibleText(page, "Your session has ended").waitFor();
  await captureState(page, "sign-in-session-ended");
});

test("signing out with an unsent change", async ({ openDevice }) => {
  const page = await openDevice(RESPONDER);
  await page.route(`${SERVER_URL}/records/*`, (route) => route.abort());
  await createRecord(page, { Triage: "Minor" });
  for (const name of ["Menu", "Sign out", "Sign out anyway"]) await getButton(page, name).click();
  await getVisibleText(page, "1 unsent change on this phone").waitFor();
  await captureState(page, "sign-in-unsent");
});

test("a responder without incidents", async ({ page }) => {
  await holdRequests(page, "/changes*");
  await page.route(`${SERVER_URL}/incidents`, (route) => route.fulfill({ json: [] }));
  await page.addInitScript(() => localStorage.setItem("preview.locationPermission", "blocked"));
  await page.goto("/");
  await signIn(page, RESPONDER);
  await getVisibleText(page, "No active incidents").waitFor();
  await captureState(page, "incident-picker-empty-responder");
  await getButton(page, "Menu").click();
  await captureState(page, "drawer-location-blocked");
});
