import { getRecordReference, hasItemType, isItemRefused } from "../outbox/items";
import { getTriagePriority } from "../outbox/priorities";

const ASSIGNMENT = { entity: "assignment", op: "upsert" };

/** Queues the assignment of `unitId`, or of no unit if it is null, in place of any refused one. */
export async function queueAssignment(transaction, record, unitId) {
  const assignments = transaction.getOwnerItems(record.id).filter((item) => hasItemType(item, ASSIGNMENT));
  await transaction.removeItems(assignments.filter(isItemRefused));
  await transaction.addItem({ ...ASSIGNMENT, ...getRecordReference(record), payload: { unitId } });
}

/** @type {import(".").Handler} */
export const assignmentHandler = {
  ...ASSIGNMENT,
  queue: "events",
  isVoidWhenFailed: true,
  permanentErrorCodes: ["validation_error"],
  getPriority: getTriagePriority,
  applyToView: (record, { payload }) => record && { ...record, unitId: payload.unitId },
  sendItem: (api, { id, recordId, payload }) =>
    api.assignUnit({ recordId, unitId: payload.unitId, idempotencyKey: id }),
  storeResponse: (transaction, _item, record) => transaction.saveResponseRecord(record),
};
