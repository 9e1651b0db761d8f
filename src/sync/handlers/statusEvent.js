import { applyStatusEvent } from "~/domain/handover";

import { getRecordReference, hasItemType } from "../outbox/items";
import { getTriagePriority } from "../outbox/priorities";

const STATUS_EVENT = { entity: "statusEvent", op: "upsert" };

/** `facilityId` defaults to the destination that the user sees. Without `unitId`, the record keeps its unit. */
export async function queueStatusEvent(transaction, record, { to, facilityId, unitId, disposition }) {
  // A second tap, or another user, has already made the transition.
  if (record.status === to) return;
  const payload = {
    from: record.status,
    to,
    at: transaction.getTimestamp(),
    facilityId: facilityId ?? record.destinationFacilityId,
    unitId: unitId ?? null,
    disposition: disposition ?? null,
  };
  await transaction.addItem({ ...STATUS_EVENT, ...getRecordReference(record), payload });
}

/**
 * The event has the id of its outbox item, which is never replaced. A restoration carries the original id.
 *
 * @type {import(".").Handler}
 */
export const statusEventHandler = {
  ...STATUS_EVENT,
  queue: "events",
  isVoidWhenFailed: true,
  permanentErrorCodes: ["stale_status", "invalid_transition", "validation_error"],
  getPriority: getTriagePriority,
  getProvidedKeys: (item) => [item.id],
  isDependant: isArrivalConfirmation,

  applyToView: (record, { id, payload }, user) =>
    record && applyStatusEvent(record, { id, ...payload, by: user.id, byName: user.displayName }),

  sendItem: (api, { id, recordId, payload }) =>
    api.createStatusEvent({ recordId, event: { id, ...payload }, idempotencyKey: id }),

  storeResponse: (transaction, _item, record) => transaction.saveResponseRecord(record),

  async handleRefusal(transaction, item) {
    if (item.state === "failed") await removeArrivalConfirmations(transaction, item);
  },
};

/** Reopens the report of a walk-in whose arrival is `failedItem`. */
export function removeArrivalConfirmations(transaction, failedItem) {
  const confirmations = transaction.getItems().filter((other) => isArrivalConfirmation(failedItem, other));
  return transaction.removeItems(confirmations);
}

/** Returns the queued item that logs the arrival of `recordId`, or undefined. */
export function findArrivalItem(transaction, recordId) {
  return transaction
    .getOwnerItems(recordId)
    .find(
      (item) => hasItemType(item, STATUS_EVENT) && item.state === "queued" && item.payload.to === "arrived",
    );
}

function isArrivalConfirmation(item, other) {
  return other.payload.arrivalItemId === item.id;
}
