import { canCloseIncident } from "~/domain/permissions";

import { buildIncidentCreation } from "../handlers/incidentCreation";
import { RESTORATION_SEQUENCE } from "../outbox/restoration";

/** Queues the creation of an incident that the restored server lacks, if the user supervises it. */
export async function restoreIncident(transaction, incidentId) {
  const { user, incidents } = transaction.getValues();
  const incident = incidents?.find(({ id }) => id === incidentId);
  // A partner's supervisor would create the incident for the wrong organisation.
  if (!incident || !canCloseIncident(user, incident)) return;

  await transaction.addItem({ ...buildIncidentCreation(incident), sequence: RESTORATION_SEQUENCE.incident });
}
