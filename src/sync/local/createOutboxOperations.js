import { generateId } from "~/storage/generateId";

import { getOwnerId, getOwnerItems, hasUploadFailed, isItemRefused } from "../outbox/items";

export function createOutboxOperations({ draft, changes, repository, getTimestamp, random }) {
  let lastSequence = draft.items.at(-1)?.sequence ?? 0;
  let isOutboxChanged = false;

  /** Replaces `item` in the draft with `nextItem`, or with nothing if that is null. */
  function setDraftItem(item, nextItem) {
    if (!isOutboxChanged) draft.itemsByOwnerId = new Map(draft.itemsByOwnerId);
    isOutboxChanged = true;

    const ownerId = getOwnerId(item);
    const ownerItems = getOwnerItems(draft, ownerId).filter(({ id }) => id !== item.id);
    if (nextItem !== null) ownerItems.push(nextItem);
    if (ownerItems.length > 0) draft.itemsByOwnerId.set(ownerId, ownerItems.sort(compareSequences));
    else draft.itemsByOwnerId.delete(ownerId);
  }

  function markViewChanged({ recordId }) {
    if (recordId !== null) changes.recordIds.add(recordId);
  }

  async function saveItem(item) {
    await repository.saveItem(item);
    setDraftItem(item, item);
    markViewChanged(item);
  }

  return {
    /** Returns the whole outbox in upload order. */
    getItems: () =>
      isOutboxChanged ? [...draft.itemsByOwnerId.values()].flat().sort(compareSequences) : draft.items,

    getOwnerItems: (ownerId) => getOwnerItems(draft, ownerId),

    /** Queues an item under a new id: last, unless `properties` has a `sequence`. */
    addItem: (properties) =>
      saveItem({
        sequence: ++lastSequence,
        createdAt: getTimestamp(),
        ...properties,
        id: generateId(random),
        state: "queued",
        attempts: 0,
        lastError: null,
      }),

    /** Only for an item that was never sent, because a retry must repeat the same bytes. */
    updateItemPayload: (item, payload) => saveItem({ ...item, payload: { ...item.payload, ...payload } }),

    /** @param {{state?: string, attempts?: number, lastError?: string | null}} status */
    async updateItemStatus(item, status) {
      const nextItem = { ...item, ...status };
      await repository.saveItemStatus(nextItem);
      setDraftItem(item, nextItem);
      if (isStatusChangeVisible(item, nextItem)) markViewChanged(item);
    },

    async removeItems(items) {
      for (const item of items) {
        await repository.deleteItem(item.id);
        setDraftItem(item, null);
        markViewChanged(item);
      }
    },
  };
}

/** A network failure changes no view, so retrying a backlog offline renders no row. */
function isStatusChangeVisible(item, nextItem) {
  return (
    nextItem.state !== item.state ||
    isItemRefused(nextItem) !== isItemRefused(item) ||
    hasUploadFailed(nextItem) !== hasUploadFailed(item)
  );
}

function compareSequences(first, second) {
  return first.sequence - second.sequence;
}
