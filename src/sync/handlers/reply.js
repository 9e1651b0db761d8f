import { applyReply } from "~/domain/handover";

import { saveAcknowledgedNotification } from "../outbox/acknowledgedWrites";
import { getRecordReference } from "../outbox/items";
import { PRIORITY } from "../outbox/priorities";

const REPLY = { entity: "reply", op: "upsert" };

export function queueReply(transaction, record, { notificationId, status, reply }) {
  const payload = { notificationId, status, reply: reply || null, repliedAt: transaction.getTimestamp() };
  return transaction.addItem({ ...REPLY, ...getRecordReference(record), payload });
}

/** @type {import(".").Handler} */
export const replyHandler = {
  ...REPLY,
  queue: "events",
  isVoidWhenFailed: true,
  // A restored server lacks the notification until a field phone uploads it again.
  permanentErrorCodes: ["stale_status", "validation_error", "not_found"],
  getPriority: () => PRIORITY.critical,

  applyToView: (record, { payload }, user) =>
    record &&
    applyReply(record, payload.notificationId, {
      ...payload,
      repliedBy: user.id,
      repliedByName: user.displayName,
    }),

  sendItem: (api, { id, payload: { notificationId, ...reply } }) =>
    api.replyToNotification({ notificationId, reply, idempotencyKey: id }),

  storeResponse: saveAcknowledgedNotification,
};
