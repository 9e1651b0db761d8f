import { applyNotification } from "~/domain/handover";
import { buildPendingNotification } from "~/domain/notifications";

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

  async handleRefusal(transaction, item, { code }) {
    if (code === "validation_error") await requeueWithoutMissingAssessments(transaction, item);
  },
};

/** The facility must be notified even though an attached assessment was refused or discarded. */
async function requeueWithoutMissingAssessments(transaction, item) {
  const { recordId, payload } = item;
  const record = await transaction.getServerRecord(recordId);
  const storedIds = record?.assessments.map(({ id }) => id) ?? [];
  const assessmentIds = payload.assessmentIds.filter((id) => storedIds.includes(id));
  if (assessmentIds.length === payload.assessmentIds.length) return;

  await transaction.removeItems([item]);
  await transaction.addItem({ ...item, payload: { ...payload, assessmentIds } });
}

/** A later choice of destination supersedes a notification, so `sentAt` follows each one that the user saw. */
function getSendTime(transaction, { notifications, statusEvents }) {
  const timestamps = [
    transaction.getTimestamp(),
    ...notifications.map(({ sentAt }) => sentAt),
    ...statusEvents.map(({ at }) => at),
  ];
  return new Date(Math.max(...timestamps.map(Date.parse))).toISOString();
}
