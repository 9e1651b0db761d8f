import { isNotificationOpen } from "~/domain/notifications";
import { hasRole } from "~/domain/permissions";
import { DEFAULT_RECORD_FIELDS } from "~/domain/recordFields";

import { getRecordReference } from "../outbox/items";

/**
 * Queues each stored diversion that a restored server lists as open. A facility keeps no copy of a record
 * that it diverted, so its notification list is the only source.
 *
 * Resolves with the stored diversions whose notification the server does not have yet.
 */
export async function restoreDiversions(transaction, listedNotifications) {
  const { user, incidents, facilityNotifications } = transaction.getValues();
  if (!hasRole(user, "receiver")) return [];
  const listedById = new Map(listedNotifications.map((listed) => [listed.id, listed]));
  const diversions = (facilityNotifications ?? []).filter(
    ({ status, facilityId }) => status === "diverted" && facilityId === user.facilityId,
  );

  for (const { id, status, reply, repliedAt } of diversions) {
    const listed = listedById.get(id);
    if (!listed || !isNotificationOpen(listed)) continue;
    await transaction.addItem({
      entity: "reply",
      op: "upsert",
      ...getRecordReference({ ...DEFAULT_RECORD_FIELDS, ...listed, id: listed.recordId }),
      payload: { notificationId: id, status, reply, repliedAt },
    });
  }

  const incidentIds = new Set(incidents?.map(({ id }) => id));
  return diversions.filter(({ id, incidentId }) => !listedById.has(id) && incidentIds.has(incidentId));
}
