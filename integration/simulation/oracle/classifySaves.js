import { getAppliedMarkers, getFieldMarker, getFieldMarkers, getItemMarkers } from "./markers";

export const FAILURE_OUTCOMES = ["lost", "duplicated", "falseConflict", "wrongTime"];

/**
 * Returns each of the confirmed `saves`, except conflict resolutions, with its `outcome`. `rows` are the
 * server's records, and `itemsByAuthor` holds what each sync queue shows after the last upload.
 */
export function classifySaves({ saves, rows, itemsByAuthor }) {
  return saves
    .filter(({ type }) => type !== "resolution")
    .map((save) => {
      const recordSaves = saves.filter(({ recordId }) => recordId === save.recordId);
      const outcome = getOutcome(save, {
        row: rows.find(({ id }) => id === save.recordId),
        items: itemsByAuthor[save.author].filter(({ recordId }) => recordId === save.recordId),
        laterSaves: recordSaves.filter(({ author, index }) => author === save.author && index > save.index),
        // A deletion carries no value, so the deletions of one record share a marker.
        saveCount: recordSaves.filter(({ marker }) => marker === save.marker).length,
      });
      return { ...save, outcome };
    });
}

function getOutcome(save, evidence) {
  const { row, saveCount } = evidence;
  if (!row) return "lost";
  const appliedCount = getAppliedMarkers(row).filter((marker) => marker === save.marker).length;
  if (appliedCount === 0) return getUnappliedOutcome(save, evidence);
  if (appliedCount > saveCount) return "duplicated";
  if (hasConflictedWithItself(save, evidence)) return "falseConflict";
  return save.type === "reading" && !hasOriginalTime(save, row) ? "wrongTime" : "applied";
}

function getUnappliedOutcome(save, { row, items, laterSaves }) {
  const item = items.find((candidate) => getItemMarkers(candidate).includes(save.marker));
  if (item) {
    // A record's edits upload in order, so the first one shows why the others wait.
    const { state } = item.payload.fields ? items.find(({ payload }) => payload.fields) : item;
    return { conflict: "shownAsConflict", failed: "shownAsRefusal" }[state] ?? "lost";
  }
  if (isRejectedInConflict(save, laterSaves)) return "rejectedInConflict";
  if (laterSaves.some((laterSave) => isReplacedBy(save, laterSave, row))) return "replacedByAuthor";
  const isRepeat =
    save.type === "transition" && row.status_events.some((event) => event.to_status === save.to);
  return isRepeat ? "repeatedTransition" : "lost";
}

function hasConflictedWithItself({ marker }, { items, laterSaves }) {
  const resolvedItems = laterSaves
    .filter(({ conflict }) => conflict && getFieldMarkers(conflict.server).includes(marker))
    .map(({ conflictItem }) => conflictItem);
  return [...items, ...resolvedItems].some(
    (item) => item.state === "conflict" && getItemMarkers(item).includes(marker),
  );
}

function hasOriginalTime({ marker, startedAt, confirmedAt }, { observations }) {
  const observation = observations.find(({ vitals }) => getFieldMarker("vitals", vitals) === marker);
  const observedAt = Date.parse(observation.observed_at);
  return startedAt <= observedAt && observedAt <= confirmedAt;
}

/** Tells whether the author saw this value, or their own later one, in a conflict and chose the server's. */
function isRejectedInConflict(save, laterSaves) {
  const { field } = save;
  const ownMarkers = [save, ...laterSaves].map(({ marker }) => marker);
  return laterSaves.some(
    ({ conflict, sideByField }) =>
      sideByField?.[field] === "server" && ownMarkers.includes(getFieldMarker(field, conflict.local[field])),
  );
}

/** A later reading replaces nothing, because the clinical history must hold each one. */
function isReplacedBy(save, laterSave, row) {
  if (laterSave.type === "deletion") return row.history.some((state) => state.deleted_at !== null);
  return save.type === "textEdit" && laterSave.field === save.field;
}
