import { randomUUID } from "node:crypto";

/** Inboxes and alerts span incidents, so a test that reads them needs a tag that no other test uses. */
export function createUniqueTag() {
  return `T-${randomUUID().slice(0, 8).toUpperCase()}`;
}
