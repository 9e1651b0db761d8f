import { DuplicateTagError } from "~/stores/errors";

import { waitForValue } from "../support/waitForValue";
import { createRandom } from "./createRandom";
import { OPERATIONS } from "./operations";
import { classifySaves, FAILURE_OUTCOMES } from "./oracle/classifySaves";
import { findDisagreements } from "./oracle/findDisagreements";
import { expireIncident, readRecordRows } from "./serverDatabase";

const STEP_WEIGHTS = { save: 180, sync: 12, disconnect: 1, reconnect: 5, kill: 1, scheduleKill: 1 };
const OPERATION_WEIGHTS = Object.fromEntries(
  Object.entries(OPERATIONS).map(([type, { weight }]) => [type, weight]),
);
const MAX_CALLS_BEFORE_KILL = 40;

/**
 * Makes `operationCount` confirmed saves on a new incident under faults, and lets the devices settle.
 * Resolves with the `saves`, the `outcomes` of those that the oracle classifies, and the `violations`.
 */
export async function runRound({ env, devices, seed, operationCount }) {
  const incidentId = await openNewIncident(devices, `Seed ${seed}`);
  devices.forEach(({ link, name }) => link.startFaults(createRandom(`${seed}/${name}`)));
  const saves = await runSteps({ devices, random: createRandom(seed), operationCount });
  await settleDevices(devices);

  const rows = await readRecordRows(env, incidentId);
  const itemsByAuthor = Object.fromEntries(devices.map(({ name, app }) => [name, app.getItems()]));
  const classifiedSaves = classifySaves({ saves, rows, itemsByAuthor });

  // A view includes its unsent items, so the devices can agree only without them.
  for (const { app } of devices) for (const { id } of app.getItems()) await app.discardItem(id);
  const violations = [
    ...classifiedSaves
      .filter(({ outcome }) => FAILURE_OUTCOMES.includes(outcome))
      .map(({ outcome, ...save }) => `${outcome}: ${JSON.stringify(save)}`),
    ...devices.flatMap(({ name, user, getViews }) =>
      findDisagreements({ name, user, views: getViews(), rows }),
    ),
    ...devices.flatMap(({ link }) => link.takeServerErrors()),
  ];
  await expireIncident(env, incidentId);
  return { saves, outcomes: classifiedSaves.map(({ outcome }) => outcome), violations };
}

async function openNewIncident(devices, name) {
  const { app: supervisorApp } = devices.find(({ user }) => user.roles.includes("supervisor"));
  const incidentId = await supervisorApp.createIncident({ name, type: "mci" });
  await supervisorApp.syncNow();
  await Promise.all(devices.map(({ app }) => app.openIncident(incidentId)));
  await Promise.all(devices.map(syncCompletely));
  return incidentId;
}

async function runSteps({ devices, random, operationCount }) {
  const saves = [];
  const steps = {
    async save(device) {
      const save = await attemptSave({ device, random, index: saves.length });
      if (save) saves.push(save);
    },
    sync: (device) => device.startSync(),
    disconnect: (device) => device.link.setConnected(false),
    reconnect: (device) => device.link.setConnected(true),
    kill: (device) => device.process.kill(),
    scheduleKill: (device) => device.process.scheduleKill(random.drawInteger(MAX_CALLS_BEFORE_KILL)),
  };
  while (saves.length < operationCount) {
    const device = random.pickElement(devices);
    await device.relaunchIfKilled();
    await steps[random.pickWeightedKey(STEP_WEIGHTS)](device);
  }
  return saves;
}

/** Resolves with null if the drawn operation is not offered, or if the app does not confirm it. */
async function attemptSave({ device, random, index }) {
  const { app, user, name: author } = device;
  const type = random.pickWeightedKey(OPERATION_WEIGHTS);
  const { isOffered, run } = OPERATIONS[type];
  // Record ids are not seeded, but `lastName` holds the creation's marker.
  const views = device.getViews().sort((first, second) => first.lastName.localeCompare(second.lastName));
  const records = (type === "creation" ? [null] : views).filter((record) => isOffered(user, record));
  if (records.length === 0) return null;

  const record = random.pickElement(records);
  const save = { type, index, author, recordId: record?.id, marker: `save-${index}`, startedAt: Date.now() };
  try {
    const details = await run({ app, user, record, random, index, marker: save.marker });
    return { ...save, ...details, confirmedAt: Date.now() };
  } catch (error) {
    // A concurrent download can take the tag or remove the record.
    const isOutdated = error instanceof DuplicateTagError || (record !== null && !app.getView(record.id));
    if (isOutdated || device.process.isKilled()) return null;
    throw error;
  }
}

async function settleDevices(devices) {
  for (const device of devices) {
    device.process.scheduleKill(Infinity);
    await device.link.stopFaults();
    await device.waitForSync();
    await device.relaunchIfKilled();
  }
  // The second pass downloads what the other devices uploaded in the first.
  await Promise.all(devices.map(syncCompletely));
  await Promise.all(devices.map(syncCompletely));
}

async function syncCompletely({ app }) {
  await app.syncNow();
  const { localError } = app.getSyncState();
  if (localError) throw localError;
  // A write on a connection that a fault has closed is retried after its backoff.
  const hasNetworkError = ({ lastError }) => lastError === "network";
  await waitForValue(() => app.getItems().filter(hasNetworkError), []);
  await waitForValue(() => app.getRecordsState().loadState, "ready");
}
