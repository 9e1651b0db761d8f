import { setImmediate } from "node:timers/promises";

import { buildJpegCapture } from "../support/buildJpegCapture";
import { waitForValue } from "../support/waitForValue";
import { createKillSwitch } from "./support/createKillSwitch";
import { setUpFixture } from "./support/setUpFixture";

const fixture = setUpFixture("kill");

/** `countApplied` returns how many times the server applied the save to its copy of the record. */
const SAVES = [
  {
    save: (phone, { tagNumber }) => phone.createRecord({ tagNumber }),
    countApplied: () => 1,
  },
  {
    save: (phone, { id }) => phone.addPhoto(id, buildJpegCapture()),
    countApplied: ({ photos }) => photos.length,
  },
  {
    save: (phone, { id }) => phone.editRecord(id, { triage: "immediate" }),
    countApplied: ({ triage, version }) => (triage === "immediate" ? version - 1 : 0),
  },
  {
    save: (phone, { id }) =>
      phone.changeStatus(id, { to: "awaiting_transport", facilityId: fixture.facilityId }),
    countApplied: ({ statusEvents }) => statusEvents.length,
  },
];

/** Subscribes instead of polling, so that it leaves no timer behind in a killed app. */
function waitForUploads({ session, getItems }) {
  return new Promise((resolve) => {
    const resolveIfEmpty = () => getItems().length === 0 && resolve();
    session.stores.sync.subscribe(resolveIfEmpty);
    resolveIfEmpty();
  });
}

async function saveAndUpload(phone, run) {
  for (const { save } of SAVES) {
    const views = [...phone.getRecordsState().recordsById.values()];
    await save(phone, views.find(({ tagNumber }) => tagNumber === run.tagNumber) ?? run);
    run.confirmedCount += 1;
    await waitForUploads(phone);
  }
}

/** Starts a new app process on the storage of the previous one, and resolves with its kill switch. */
async function relaunchApp(phone, deviceAdapters) {
  // This aborts the session's requests and timers. After a kill, it never resolves.
  phone.session.close();

  const killSwitch = createKillSwitch(deviceAdapters);
  Object.assign(phone.adapters, killSwitch.adapters);
  phone.link.setInterceptor(killSwitch.interceptor);
  await phone.createStores().restoreSession();
  await waitForUploads(phone);
  // The fake storage needs only microtasks, so the app's startup ends within one turn of the event loop.
  await setImmediate();
  return killSwitch;
}

test("the app is killed between any two storage or network calls", async () => {
  const phone = await fixture.openPhone();
  const deviceAdapters = { ...phone.adapters };
  await phone.session.close();
  let killSwitch = await relaunchApp(phone, deviceAdapters);
  const runs = [];

  // Each run is killed one boundary later than the previous one, until a run completes.
  do {
    const run = { tagNumber: `T-${runs.length}`, confirmedCount: 0 };
    run.boundaryName = await Promise.race([killSwitch.killAfter(runs.length), saveAndUpload(phone, run)]);
    runs.push(run);
    await killSwitch.endProcess();
    killSwitch = await relaunchApp(phone, deviceAdapters);
  } while (runs.at(-1).boundaryName);

  const serverRecords = await fixture.listRecords();
  for (const run of runs) {
    const copies = serverRecords.filter(
      (record) => (record.tagNumber ?? record.duplicateTagNumber) === run.tagNumber,
    );
    const appliedCounts = SAVES.map(({ countApplied }) =>
      copies.reduce((sum, copy) => sum + countApplied(copy), 0),
    );
    // The save in progress can have committed without being confirmed.
    const committedCount = run.confirmedCount + (appliedCounts[run.confirmedCount] ? 1 : 0);
    const expectedCounts = SAVES.map((_save, index) => (index < committedCount ? 1 : 0));
    expect({ ...run, appliedCounts }).toEqual({ ...run, appliedCounts: expectedCounts });
  }

  expect(runs.map(({ boundaryName }) => boundaryName)).toEqual(
    expect.arrayContaining([
      "database.runAsync",
      "database.committed",
      "files.writeFile",
      "network.request",
      "network.response",
    ]),
  );
  const expectedFileCount = 2 * serverRecords.flatMap(({ photos }) => photos).length;
  await waitForValue(() => deviceAdapters.files.getAllPaths().length, expectedFileCount);
});
