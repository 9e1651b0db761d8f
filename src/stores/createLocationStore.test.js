import { setImmediate as flushPromises } from "node:timers/promises";

import { startServerAndDevice } from "../../dev/testing/devices";

const LOCATION = { latitude: 30.28, longitude: -97.73, accuracy: 8 };

async function startTrackingDevice(permission = "granted") {
  const { server, device } = await startServerAndDevice();
  const { appState, location } = device.adapters;
  location.setPermission(permission);
  const stopTracking = device.session.stores.location.getState().startTracking();
  await flushPromises();

  async function uploadNewRecord() {
    const recordId = await device.createRecord({ triage: "minor" });
    await device.syncNow();
    return server.getRecord(recordId);
  }

  async function resumeApp() {
    appState.setState("background");
    appState.setState("active");
    await flushPromises();
  }

  return { appState, location, stopTracking, uploadNewRecord, resumeApp };
}

test.each([
  [60_000, LOCATION],
  [121_000, null],
])("with a fix that is %d ms old, a new record has the location %j", async (ageMs, expectedLocation) => {
  const { location, uploadNewRecord } = await startTrackingDevice();

  location.emitFix({ ...LOCATION, timestamp: Date.now() - ageMs });

  expect((await uploadNewRecord()).location).toEqual(expectedLocation);
});

test("saves without waiting for the first fix", async () => {
  const { uploadNewRecord } = await startTrackingDevice();

  expect((await uploadNewRecord()).location).toBeNull();
});

test.each(["undetermined", "denied", "blocked"])(
  "does not watch while the permission is %s",
  async (permission) => {
    const { location } = await startTrackingDevice(permission);

    expect(location.isWatching()).toBe(false);
  },
);

test("omits a known fix after the permission is revoked", async () => {
  const { location, resumeApp, uploadNewRecord } = await startTrackingDevice();
  location.emitFix(LOCATION);

  location.setPermission("blocked");
  await resumeApp();

  expect((await uploadNewRecord()).location).toBeNull();
});

test("watches only in the foreground", async () => {
  const { appState, location, resumeApp } = await startTrackingDevice();

  appState.setState("background");
  expect(location.isWatching()).toBe(false);

  await resumeApp();
  expect(location.isWatching()).toBe(true);
});

test("does not resume after tracking is stopped", async () => {
  const { location, resumeApp, stopTracking } = await startTrackingDevice();

  stopTracking();
  await resumeApp();

  expect(location.isWatching()).toBe(false);
});
