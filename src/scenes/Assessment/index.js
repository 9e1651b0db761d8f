import { useState } from "react";

import MissingRecordScreen from "~/containers/MissingRecordScreen";
import { canAssess, canNotify } from "~/domain/permissions";
import useOpenIncident from "~/hooks/useOpenIncident";
import useRecord from "~/hooks/useRecord";
import useUser from "~/hooks/useUser";

import AssessmentForm from "./AssessmentForm";

export default function Assessment({ route }) {
  const { recordId, type = "stemi" } = route.params;
  const user = useUser();
  const incident = useOpenIncident();
  const record = useRecord(recordId);
  // The answers stay on screen if a download removes the record.
  const [initialRecord] = useState(record);
  const displayedRecord = record ?? initialRecord;
  if (!displayedRecord) return <MissingRecordScreen />;

  return (
    <AssessmentForm
      record={displayedRecord}
      initialType={type}
      isNotifiable={canNotify(user, displayedRecord)}
      restriction={getRestriction({ user, incident, record })}
    />
  );
}

/** Returns the reason why `user` cannot save an assessment, or null. */
function getRestriction({ user, incident, record }) {
  if (!incident) return "incidentUnavailable";
  if (incident.status === "closed") return "incidentClosed";
  if (!record) return "recordUnavailable";
  return canAssess(user, record) ? null : "readOnly";
}
