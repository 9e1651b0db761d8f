import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { buildSync } from "esbuild";

import { getDueTime } from "~/domain/notifications";

import { ROOT_DIRECTORY } from "../../dev/launcher/processes.mjs";
import { ACCOUNTS } from "../support/directory";
import { waitForEmptyOutbox } from "../support/waitForEmptyOutbox";
import { waitForValue } from "../support/waitForValue";
import { interceptRequests } from "./support/interceptors";
import { setUpFixture } from "./support/setUpFixture";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const SystemDate = Date;

const fixture = setUpFixture("time");

afterEach(() => {
  globalThis.Date = SystemDate;
});

/** Moves the wall clock of this file's phones, but not their timers or the server's clock. */
function shiftDeviceClock(shiftMs) {
  globalThis.Date = class extends SystemDate {
    static now = () => SystemDate.now() + shiftMs;

    constructor(...args) {
      super(...(args.length > 0 ? args : [Date.now()]));
    }
  };
}

test.each([
  ["is 26 hours ahead", 26],
  ["is 26 hours behind", -26],
  ["moves backwards by an hour in the background", -1],
])("the device clock %s", async (_description, shiftHours) => {
  const phone = await fixture.openPhone();
  const forwardRefresh = jest.fn((_request, getResponse) => getResponse());
  interceptRequests(phone, ({ path }) => path === "/auth/token", forwardRefresh);
  expect(phone.getLockState().isLocked).toBe(false);

  phone.adapters.appState.setState("background");
  shiftDeviceClock(shiftHours * HOUR_MS);
  phone.adapters.appState.setState("active");

  expect(phone.getLockState().isLocked).toBe(true);
  await waitForValue(() => Math.round(phone.getSyncState().clockOffsetMs / HOUR_MS), -shiftHours);

  const { id } = await fixture.createRecord();
  await waitForValue(() => phone.getView(id)?.id, id);

  const expectedDueTime = SystemDate.now() + 10 * MINUTE_MS;
  const getDueTimeErrorMs = ({ notifications }) => Math.abs(getDueTime(notifications[0]) - expectedDueTime);
  await phone.notifyFacility(id, {
    facilityId: fixture.facilityId,
    etaMinutes: 10,
    unitId: null,
    assessmentIds: [],
  });
  expect(getDueTimeErrorMs(phone.getView(id))).toBeLessThan(MINUTE_MS);
  await waitForEmptyOutbox(phone);
  const [serverRecord] = await fixture.listRecords();
  expect(getDueTimeErrorMs(serverRecord)).toBeLessThan(MINUTE_MS);
  expect(forwardRefresh.mock.calls.length).toBeLessThanOrEqual(1);
});

async function editRecordInTimeZone(timeZone, inputs) {
  const { outputFiles } = buildSync({
    entryPoints: [require.resolve("./support/editRecordProcess")],
    absWorkingDir: ROOT_DIRECTORY,
    alias: { "~": "./src" },
    bundle: true,
    packages: "external",
    platform: "node",
    write: false,
  });
  const { server, incidentId } = fixture;
  const options = {
    serverUrl: server.url,
    account: ACCOUNTS.responder,
    incidentId,
    tagNumber: "T-1",
    inputs,
  };
  const execution = promisify(execFile)(process.execPath, ["-", JSON.stringify(options)], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, TZ: timeZone },
  });
  execution.child.stdin.end(outputFiles[0].text);
  return JSON.parse((await execution).stdout);
}

test("a date of birth is entered in Pacific/Guam and edited in Pacific/Pago_Pago", async () => {
  const entry = await editRecordInTimeZone("Pacific/Guam", { dob: "01/01/1990" });
  const edit = await editRecordInTimeZone("Pacific/Pago_Pago", { dob: "1/1/1990", lastName: "Ortega" });

  expect(entry).toEqual({ utcOffsetHours: 10, displayedDob: "01/01/1990" });
  expect(edit).toEqual({ utcOffsetHours: -11, displayedDob: "01/01/1990" });
  expect(await fixture.listRecords()).toMatchObject([{ dob: "1990-01-01", lastName: "Ortega", version: 2 }]);
});
