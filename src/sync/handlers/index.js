import { isItemCorrupt } from "../outbox/items";
import { lostChangesHandler } from "../restore/lostChanges";
import { arrivalReportHandler } from "./arrivalReport";
import { arrivalResolutionHandler } from "./arrivalResolution";
import { assessmentHandler } from "./assessment";
import { assignmentHandler } from "./assignment";
import { capacityHandler } from "./capacity";
import { incidentCreationHandler } from "./incidentCreation";
import { incidentClosureHandler, incidentReopeningHandler } from "./incidentStatus";
import { notificationHandler } from "./notification";
import { photoHandler } from "./photo";
import { recordDeletionHandler } from "./recordDeletion";
import { recordUpsertHandler } from "./recordUpsert";
import { replyHandler } from "./reply";
import { statusEventHandler } from "./statusEvent";

/**
 * @typedef {import("~/db/outboxRepository").OutboxItem} Item
 * @typedef {import("../local/createTransaction").Transaction} Transaction
 *
 * @typedef {object} Handler Defines everything that is specific to one type of outbox item.
 * @property {string} entity
 * @property {string} op
 * @property {string} queue One owner's items of the same queue upload one at a time, in order.
 * @property {boolean} [isVoidWhenFailed] A failed item leaves the local view and blocks nothing.
 * @property {string[]} [permanentErrorCodes] These errors fail the item as a 403 does.
 * @property {boolean} [isIncidentBarrier] The item waits for every earlier item of its incident, except
 *   those that were refused or wait for a refused one.
 * @property {boolean} [isFileUpload] One such item is in flight at a time, which leaves request slots
 *   and bandwidth to other writes. After a failure it no longer blocks its queue.
 * @property {(item: Item) => number} getPriority
 * @property {(item: Item) => string[]} [getProvidedKeys] Later items that require one of these keys wait.
 * @property {(item: Item) => string[]} [getRequiredKeys] Besides the item's incident id and record id.
 * @property {(item: Item, other: Item) => boolean} [isDependant] Discarding `item` discards `other`.
 * @property {(view: object | null, item: Item, user: object) => object | null} applyToView
 * @property {(api: object, item: Item, photoFiles: object) => Promise<object>} sendItem
 * @property {(api: object, items: Item[]) => Promise<{status: number, body: object}[]>} [sendBatch]
 * @property {(transaction: Transaction, item: Item, body: object) => Promise<void>} storeResponse
 * @property {(transaction: Transaction, item: Item) => Promise<void>} [storeHiddenResult] Replaces
 *   `storeResponse` for an applied write whose response the user may no longer see.
 * @property {(transaction: Transaction, item: Item, error: Error) => Promise<void>} [handleRefusal]
 *   Runs after the error has been stored on the item.
 */

/** @type {Handler[]} */
const HANDLERS = [
  arrivalReportHandler,
  arrivalResolutionHandler,
  assessmentHandler,
  assignmentHandler,
  capacityHandler,
  incidentCreationHandler,
  incidentClosureHandler,
  incidentReopeningHandler,
  lostChangesHandler,
  notificationHandler,
  photoHandler,
  recordDeletionHandler,
  recordUpsertHandler,
  replyHandler,
  statusEventHandler,
];

// Nested, because the uploader looks up each item of a backlog several times and a joined key is slow to build.
const HANDLERS_BY_OP = { upsert: {}, delete: {} };
for (const handler of HANDLERS) HANDLERS_BY_OP[handler.op][handler.entity] = handler;

export function getHandler({ op, entity }) {
  return HANDLERS_BY_OP[op][entity];
}

export function isFileUpload(item) {
  return getHandler(item).isFileUpload === true;
}

/** A void item is not uploaded, changes no local view and blocks no other item. */
export function isItemVoid(item) {
  return isItemCorrupt(item) || (item.state === "failed" && getHandler(item).isVoidWhenFailed === true);
}
