import useEditedRecord from "./useEditedRecord";
import useOpenIncident from "./useOpenIncident";
import useUser from "./useUser";

/**
 * Returns the `record` that a form adds to, and the `restriction` that prevents saving, or null.
 * `record` outlasts its removal by a download, so that the form's values stay on screen.
 */
export default function useFormRecord(recordId, isPermitted) {
  const user = useUser();
  const incident = useOpenIncident();
  const { record, initialRecord } = useEditedRecord(recordId);

  function getRestriction() {
    if (!incident) return "incidentUnavailable";
    if (incident.status === "closed") return "incidentClosed";
    if (!record) return "recordUnavailable";
    return isPermitted(user, record) ? null : "readOnly";
  }

  return { record: record ?? initialRecord, restriction: getRestriction() };
}
