import { canCreateRecord, getEditableFields } from "~/domain/permissions";
import { EDITABLE_FIELDS } from "~/domain/recordFields";

/**
 * Returns the fields that `user` may edit, and the `restriction` that the screen explains, if any.
 * `record` is undefined if it is new, deleted or no longer visible.
 */
export function getEditorAccess({ user, incident, record, isNewRecord }) {
  if (!incident) {
    return denyAccess("incidentUnavailable");
  }
  if (incident.status === "closed") {
    return denyAccess("incidentClosed");
  }
  if (isNewRecord) {
    return canCreateRecord(user) ? grantFullAccess(null) : denyAccess("readOnly");
  }
  if (!record) {
    return canCreateRecord(user) ? grantFullAccess("recordDeleted") : denyAccess("recordUnavailable");
  }

  const editableFields = getEditableFields(user, record);
  if (editableFields.length === 0) {
    return denyAccess("readOnly");
  }
  const isPartial = editableFields.length < EDITABLE_FIELDS.length;
  return { editableFields, restriction: isPartial ? "vitalsAndNotesOnly" : null };
}

function grantFullAccess(restriction) {
  return { editableFields: EDITABLE_FIELDS, restriction };
}

function denyAccess(restriction) {
  return { editableFields: [], restriction };
}
