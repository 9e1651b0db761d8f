import { getUpserts } from "./upserts";

// A user never conflicts with their own edit: a write that was based on the version that one of
// this device's writes replaced continues from the version that this write produced.
//
// `ownVersionRanges` holds, by record id, the latest run of versions that only this device produced.
// It serves editors that were open during an acknowledgement, so it need not survive a restart.

/** Continues the later edits of `sentItem`'s record from `acknowledgedVersion`. */
export async function advanceVersionChain(transaction, sentItem, acknowledgedVersion) {
  const { recordId, payload } = sentItem;
  const range = transaction.ownVersionRanges.get(recordId);
  const start = range?.end === payload.version ? range.start : payload.version;
  transaction.ownVersionRanges.set(recordId, { start, end: acknowledgedVersion });

  for (const successor of getUpserts(transaction, recordId)) {
    if (successor.payload.version === payload.version) {
      await transaction.updateItemPayload(successor, { version: acknowledgedVersion });
    }
  }
}

/** Returns the version that an edit of the displayed record must carry. */
export function getChainedVersion(transaction, { id, version }) {
  const range = transaction.ownVersionRanges.get(id);
  return range && version >= range.start ? Math.max(version, range.end) : version;
}

export function resetVersionChain(transaction, recordId) {
  transaction.ownVersionRanges.delete(recordId);
}
