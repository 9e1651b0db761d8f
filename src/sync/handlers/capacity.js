import { applyCapacityStatement } from "~/domain/capacity";

import { saveIncident } from "../local/incidents";
import { hasItemType } from "../outbox/items";
import { PRIORITY } from "../outbox/priorities";

const CAPACITY = { entity: "capacity", op: "upsert" };

/** Queues `{immediate, delayed, minor}` for the user's facility, in place of any unsent statement. */
export async function queueCapacity(transaction, { id, name }, limits) {
  await transaction.removeItems(transaction.getOwnerItems(id).filter((item) => hasItemType(item, CAPACITY)));
  await transaction.addItem({
    ...CAPACITY,
    incidentId: id,
    recordId: null,
    subject: { name },
    payload: { ...limits, statedAt: transaction.getTimestamp() },
  });
}

/** @type {import(".").Handler} */
export const capacityHandler = {
  ...CAPACITY,
  queue: "capacity",
  isVoidWhenFailed: true,
  permanentErrorCodes: ["not_found", "validation_error"],
  getPriority: () => PRIORITY.urgent,
  applyToView: (incident, { payload }, { facilityId, displayName }) =>
    incident && applyCapacityStatement(incident, { ...payload, facilityId, statedByName: displayName }),
  sendItem: (api, { id, incidentId, payload }) =>
    api.putCapacity({ incidentId, capacity: payload, idempotencyKey: id }),
  storeResponse: (transaction, _item, incident) => saveIncident(transaction, incident),
};
