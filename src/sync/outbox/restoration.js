import { getChangedFields, pickEditableFields } from "~/domain/recordFields";

import { buildUpsert } from "./recordWrites";
import { getUpserts, mergeUpserts, replaceUpserts } from "./upserts";
import { resetVersionChain } from "./versionChain";

// Other items start at sequence 1, so a restoration precedes everything queued for its record.
const RESTORATION_SEQUENCE = 0;

/** Queues the write that turns a restored server's copy, null if it has none, into `lostRecord`. */
export function queueRestoration(transaction, { lostRecord, serverRecord }) {
  // Versions restart after a restore, so only `updatedAt` shows that the server's copy is the newer one.
  // A creation of an existing record is answered with a conflict, which leaves the choice to the user.
  const canOverwrite = serverRecord && Date.parse(serverRecord.updatedAt) <= Date.parse(lostRecord.updatedAt);
  const restoration = {
    ...buildUpsert(lostRecord, {
      ...(canOverwrite ? getEditPayload(lostRecord, serverRecord) : getCreationPayload(lostRecord)),
      updatedAt: lostRecord.updatedAt,
      isRestoration: true,
    }),
    sequence: RESTORATION_SEQUENCE,
  };
  // Pending edits carry versions that the server has lost, so they become part of the restoration.
  const edits = getUpserts(transaction, lostRecord.id);
  resetVersionChain(transaction, lostRecord.id);
  return replaceUpserts(transaction, edits.length > 0 ? mergeUpserts([restoration, ...edits]) : restoration);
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
