import { getChangedFields, pickEditableFields } from "./recordFields";

/**
 * @typedef {"local" | "server"} ConflictSide
 *
 * @typedef {object} Conflict
 * @property {object} base The editable fields that were displayed when the local edit began.
 * @property {object} local `base` with the local edits applied.
 * @property {object} server The server's current record.
 */

/**
 * Returns one choice for each field whose local and server values differ. `preselected` is the
 * only side that changed the field, or null if both did.
 *
 * @param {Conflict} conflict
 */
export function getConflictChoices({ base, local, server }) {
  const localChanges = getChangedFields(base, local);
  const serverChanges = getChangedFields(base, server);

  return Object.keys(getChangedFields(server, local)).map((field) => ({
    field,
    localValue: local[field],
    serverValue: server[field],
    preselected: getPreselectedSide(field in localChanges, field in serverChanges),
  }));
}

/**
 * Returns the merged editable fields. A field missing from `sideByField` takes its preselected side.
 *
 * @param {Conflict} conflict
 * @param {Record<string, ConflictSide>} sideByField
 */
export function applyConflictChoices(conflict, sideByField) {
  const mergedFields = pickEditableFields(conflict.server);
  for (const { field, preselected } of getConflictChoices(conflict)) {
    const side = sideByField[field] ?? preselected;
    if (side === null) {
      throw new Error(`sideByField has no entry for "${field}", which both sides changed.`);
    }
    mergedFields[field] = conflict[side][field];
  }
  return mergedFields;
}

function getPreselectedSide(hasLocalChange, hasServerChange) {
  if (hasLocalChange && hasServerChange) {
    return null;
  }
  return hasLocalChange ? "local" : "server";
}
