import { canCreateRecord } from "~/domain/permissions";
import { getChangedFields, pickEditableFields } from "~/domain/recordFields";

import { buildUpsert } from "./recordWrites";
import { compactUpserts, getUpserts, replaceUpserts } from "./upserts";
import { advanceVersionChain, resetVersionChain } from "./versionChain";

// Other items start at sequence 1, so a restoration precedes everything queued for its record.
// A record's other lost writes get the fractions between `record` and `lostChanges`.
export const RESTORATION_SEQUENCE = { incident: 0, record: 0.25, lostChanges: 0.75 };

/** Tells whether `lostRecord` can hold an edit that `serverRecord`, from a restored server, never had. */
export function hasLostFields(transaction, { lostRecord, serverRecord }) {
  if (hasSameFields(lostRecord, serverRecord)) return false;
  const { user, restoredAt } = transaction.getValues();
  if (lostRecord.version < serverRecord.version) {
    // Edits since the restore reuse the lost versions. Only the observations then tell a lost edit from an
    // outdated copy, and only a user who can write every field can resolve the resulting conflict.
    return canCreateRecord(user) && hasLostObservation({ lostRecord, serverRecord, restoredAt });
  }
  // A later edit from before the restore was based on `lostRecord`, and another phone has restored it.
  const isEditedBeforeRestore = Date.parse(serverRecord.updatedAt) < Date.parse(restoredAt);
  return !(isEditedBeforeRestore && isNewer(serverRecord, lostRecord));
}

/** Handles a restoration that another write preceded. Resolves with false if the user must choose. */
export async function resolveRestorationConflict(transaction, item, serverRecord) {
  const { base, fields, updatedAt } = item.payload;
  const lostRecord = { ...serverRecord, ...base, ...fields, updatedAt };
  const isLost = hasLostFields(transaction, { lostRecord, serverRecord });
  if (isLost && isNewer(serverRecord, lostRecord)) return false;

  await transaction.removeItems([item]);
  if (isLost) await queueRestoration(transaction, { lostRecord, serverRecord });
  else if (hasSameFields(lostRecord, serverRecord)) {
    await advanceVersionChain(transaction, item, serverRecord.version);
  }
  return true;
}

/** Queues the write that turns a restored server's copy, null if it has none, into `lostRecord`. */
export function queueRestoration(transaction, { lostRecord, serverRecord }) {
  // Versions restart after a restore, so only `updatedAt` shows that the server's copy is the newer one.
  // A creation of an existing record is answered with a conflict, which leaves the choice to the user.
  const canOverwrite = serverRecord && !isNewer(serverRecord, lostRecord);
  const restoration = {
    ...buildUpsert(lostRecord, {
      ...(canOverwrite ? getEditPayload(lostRecord, serverRecord) : getCreationPayload(lostRecord)),
      updatedAt: lostRecord.updatedAt,
      isRestoration: true,
    }),
    sequence: RESTORATION_SEQUENCE.record,
  };
  // Pending edits carry versions that the server has lost, so they become part of the restoration.
  const edits = getUpserts(transaction, lostRecord.id);
  resetVersionChain(transaction, lostRecord.id);
  const upserts = edits.length > 0 ? compactUpserts([restoration, ...edits]) : [restoration];
  return replaceUpserts(transaction, ...upserts);
}

/** Tells whether the server has neither the last observation of `lostRecord` nor a restored successor. */
function hasLostObservation({ lostRecord, serverRecord, restoredAt }) {
  const observation = lostRecord.observations?.at(-1);
  if (!observation) return false;
  const observedAtMs = Date.parse(observation.at);
  return !serverRecord.observations
    .map(({ at }) => Date.parse(at))
    .some((atMs) => atMs === observedAtMs || (atMs > observedAtMs && atMs < Date.parse(restoredAt)));
}

export function isNewer(record, otherRecord) {
  return Date.parse(record.updatedAt) > Date.parse(otherRecord.updatedAt);
}

function hasSameFields(lostRecord, serverRecord) {
  return Object.keys(getChangedFields(serverRecord, lostRecord)).length === 0;
}

function getEditPayload(lostRecord, serverRecord) {
  const fields = getChangedFields(serverRecord, lostRecord);
  return { fields, base: pickEditableFields(serverRecord), version: serverRecord.version };
}

function getCreationPayload(lostRecord) {
  return {
    fields: { ...pickEditableFields(lostRecord), location: lostRecord.location },
    base: null,
    version: 0,
  };
}
