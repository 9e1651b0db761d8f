import { waitForEmptyOutbox } from "../../support/waitForEmptyOutbox";
import { waitForValue } from "../../support/waitForValue";

export function waitUntilLoaded(phone) {
  return waitForValue(() => phone.getRecordsState().loadState, "ready");
}

/** Resolves once the outbox holds one item per element of `expectedErrors`, with that `lastError`. */
export function waitForItemErrors(phone, expectedErrors) {
  return waitForValue(() => phone.getItems().map(({ lastError }) => lastError), expectedErrors);
}

/** Removes the faults of the phone's link, and resolves once its outbox is empty. */
export async function reconnectAndUpload(phone) {
  phone.link.setInterceptor(null);
  phone.setConnected(true);
  await phone.syncNow();
  await waitForEmptyOutbox(phone);
}
