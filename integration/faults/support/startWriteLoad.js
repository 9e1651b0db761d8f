import { setTimeout as delay } from "node:timers/promises";

import { waitForValue } from "../../support/waitForValue";

const WRITE_INTERVAL_MS = 50;
const MAX_OUTBOX_SIZE = 12;
const PROGRESS_RECORD_COUNT = 5;

/**
 * Makes each of `phones` create, edit and discharge records in its open incident until `stop`.
 * A phone pauses while its outbox holds MAX_OUTBOX_SIZE items.
 */
export function startWriteLoad(phones) {
  const savedRecords = [];
  let isRunning = true;

  async function saveRecord(phone) {
    const id = await phone.createRecord({ kind: "patient", triage: "minor" });
    const notes = `Edit of ${id}`;
    await phone.editRecord(id, { notes });
    await phone.changeStatus(id, { to: "discharged", disposition: "treated_released" });
    savedRecords.push({ id, notes, statusEvents: [{ to: "discharged" }] });
  }

  async function runWriteLoop(phone) {
    while (isRunning) {
      if (phone.getItems().length < MAX_OUTBOX_SIZE) await saveRecord(phone);
      await delay(WRITE_INTERVAL_MS);
    }
  }

  function countAcknowledgedRecords() {
    const queuedIds = new Set(phones.flatMap((phone) => phone.getItems()).map(({ recordId }) => recordId));
    return savedRecords.filter(({ id }) => !queuedIds.has(id)).length;
  }

  const completion = Promise.all(phones.map(runWriteLoop));

  return {
    /** Resolves once the server has acknowledged every write of PROGRESS_RECORD_COUNT more records. */
    waitForProgress() {
      const expectedCount = countAcknowledgedRecords() + PROGRESS_RECORD_COUNT;
      return waitForValue(() => Math.min(countAcknowledgedRecords(), expectedCount), expectedCount);
    },

    /** Resolves with the fields that the server must hold of each saved record. */
    async stop() {
      isRunning = false;
      await completion;
      return savedRecords;
    },
  };
}
