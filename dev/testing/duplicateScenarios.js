import { buildRecord, buildStatusEvent } from "./builders";

/** Returns the records that two offline devices leave on the server after both used tag T-1. */
export function buildDuplicatePair({ holder, untagged } = {}) {
  return {
    holder: buildRecord({ tagNumber: "T-1", ...holder }),
    untagged: buildRecord({ duplicateTagNumber: "T-1", ...untagged }),
  };
}

export function buildDischargedDuplicate(overrides) {
  const statusEvents = [buildStatusEvent({ to: "discharged", disposition: "duplicate" })];
  return buildRecord({ duplicateTagNumber: "T-1", status: "discharged", statusEvents, ...overrides });
}
