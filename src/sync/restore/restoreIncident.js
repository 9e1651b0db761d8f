import { canCloseIncident } from "~/domain/permissions";

import { RESTORATION_SEQUENCE } from "../outbox/restoration";

/** Queues the creation of an incident that the restored server lacks, if the user supervises it. */
export async function restoreIncident(transaction, incidentId) {
  const { user, incidents } = transaction.getValues();
  const incident = incidents?.find(({ id }) => id === incidentId);
  // A partner's supervisor would create the incident for the wrong organisation.
  if (!incident || !canCloseIncident(user, incident)) return;

  const { id, name, type, locationText, startedAt } = incident;
  await transaction.addItem({
    entity: "incident",
    op: "upsert",
    incidentId,
    recordId: null,
    subject: { name },
    payload: { id, name, type, locationText, startedAt },
    sequence: RESTORATION_SEQUENCE.incident,
  });
}
