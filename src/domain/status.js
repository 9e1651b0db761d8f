import { canMakeTransition } from "./permissions";

export const DUPLICATE_DISPOSITION = "duplicate";
export const SITE_DISPOSITIONS = ["treated_released", "refused_care", "reunited", "deceased"];
export const FACILITY_DISPOSITIONS = ["admitted", "sent_home", "transferred", "reunited", "deceased"];

const NEXT_STATUSES = {
  registered: ["awaiting_transport", "discharged"],
  awaiting_transport: ["in_transport"],
  in_transport: ["arrived"],
  arrived: ["received"],
  received: ["discharged"],
  discharged: [],
};

export function isValidTransition({ from, to }) {
  return NEXT_STATUSES[from].includes(to);
}

/** Returns the statuses to which `user` may move `record`. */
export function getAllowedTransitions(user, record) {
  return NEXT_STATUSES[record.status].filter((to) =>
    canMakeTransition(user, record, { from: record.status, to }),
  );
}

/** Returns the status events of `record` that count: a voided one only stays in the history. */
export function getEffectiveStatusEvents({ statusEvents }) {
  return statusEvents.filter(({ voidedAt }) => !voidedAt);
}

/** Tells whether `record` was closed as a second record of the same patient. */
export function isDischargedDuplicate(record) {
  return (
    record.status === "discharged" &&
    getEffectiveStatusEvents(record).at(-1)?.disposition === DUPLICATE_DISPOSITION
  );
}
