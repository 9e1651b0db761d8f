import { NetworkError } from "~/network/errors";
import { PhotoMissingError } from "~/storage/photoFiles";

import { getHandler } from "../handlers";
import { getOwnerId, isItemRefused, NETWORK_ERROR_CODE } from "../outbox/items";

const FORBIDDEN_STATUS = 403;
// An earlier attempt applied the write, and the user has since lost sight of its record.
const HIDDEN_RESULT_CODE = "result_not_visible";

export async function storeUploadResults(transaction, results) {
  for (const { item, body, error } of results) {
    if (error?.code === HIDDEN_RESULT_CODE) await storeHiddenResult(transaction, item);
    else if (error) await storeFailure(transaction, item, error);
    else await storeAcknowledgement(transaction, item, body);
  }
}

async function storeAcknowledgement(transaction, item, body) {
  await transaction.removeItems([item]);
  await getHandler(item).storeResponse(transaction, item, body);
}

async function storeHiddenResult(transaction, item) {
  await transaction.removeItems([item]);
  await getHandler(item).storeHiddenResult?.(transaction, item);
}

async function storeFailure(transaction, sentItem, error) {
  const item = transaction.getOwnerItems(getOwnerId(sentItem)).find(({ id }) => id === sentItem.id);
  // The user discarded or replaced the item while it was in flight.
  if (!item) return;

  const status = {
    state: isPermanentError(item, error) ? "failed" : "queued",
    attempts: item.attempts + 1,
    lastError: error instanceof NetworkError ? NETWORK_ERROR_CODE : error.code,
  };
  await transaction.updateItemStatus(item, status);
  if (isItemRefused(status))
    await getHandler(item).handleRefusal?.(transaction, { ...item, ...status }, error);
}

function isPermanentError(item, error) {
  const { permanentErrorCodes = [] } = getHandler(item);
  return (
    error.status === FORBIDDEN_STATUS ||
    error instanceof PhotoMissingError ||
    permanentErrorCodes.includes(error.code)
  );
}
