import { applyNotification } from "~/domain/handover";
import { buildPendingNotification, getLatestNotification } from "~/domain/notifications";

import { saveAcknowledgedNotification } from "../outbox/acknowledgedWrites";
import { getRecordReference } from "../outbox/items";
import { PRIORITY } from "../outbox/priorities";

const NOTIFICATION = { entity: "notification", op: "upsert" };

/** Without `unitId`, the record keeps its unit. */
export function queueNotification(
  transaction,
  record,
  { id, facilityId, etaMinutes, unitId = null, assessmentIds = [] },
) {
  const sentAt = getSendTime(transaction, record);
  const payload = { id, facilityId, etaMinutes, unitId, assessmentIds, triage: record.triage, sentAt };
  return transaction.addItem({ ...NOTIFICATION, ...getRecordReference(record), payload });
}

/** @type {import(".").Handler} */
export const notificationHandler = {
  ...NOTIFICATION,
  // The assessments of `assessmentIds` precede it in this queue.
  queue: "events",
  isVoidWhenFailed: true,
  permanentErrorCodes: ["stale_status", "validation_error"],
  getPriority: () => PRIORITY.critical,

  applyToView: (record, { payload }, user) =>
    record && applyNotification(record, buildPendingNotification(user, record, payload)),

  sendItem: (api, { id, recordId, payload }) =>
    api.createNotification({ notification: { ...payload, recordId }, idempotencyKey: id }),

  storeResponse: saveAcknowledgedNotification,
};

/** `sentAt` decides which notification is the newer, so clock skew must not date one before its predecessor. */
function getSendTime(transaction, record) {
  const latest = getLatestNotification(record);
  const earliestTime = latest ? Date.parse(latest.sentAt) + 1 : 0;
  return new Date(Math.max(Date.parse(transaction.getTimestamp()), earliestTime)).toISOString();
}
