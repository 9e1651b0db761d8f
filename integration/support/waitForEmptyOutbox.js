import { waitForValue } from "./waitForValue";

export function waitForEmptyOutbox(phone) {
  return waitForValue(phone.getItems, []);
}
