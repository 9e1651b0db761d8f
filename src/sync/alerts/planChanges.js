// Finds the points in a record's history at which its planned destination stopped being true.
import { isCrew } from "~/domain/audience";
import { TRANSPORT_STATUSES } from "~/domain/enums";
import { getLatestNotification, getOpenNotification } from "~/domain/notifications";
import { getEffectiveStatusEvents } from "~/domain/status";

/**
 * Returns the last diverted notification of a record in transport, unless `user` has notified since.
 * Another user's notification does not count, because the crew may still be driving to the former destination.
 */
export function getUnhandledDiversion(user, { status, destinationFacilityId, notifications }) {
  const index = notifications.findLastIndex((notification) => notification.status === "diverted");
  if (index === -1 || !TRANSPORT_STATUSES.includes(status)) return null;
  const [diversion, ...laterNotifications] = notifications.slice(index);
  const hasUserNotified = laterNotifications.some(({ sentBy }) => sentBy === user.id);
  return hasUserNotified || diversion.facilityId === destinationFacilityId ? null : diversion;
}

/** Returns the arrival event if it overrode the destination or a diversion, and otherwise null. */
export function getUnplannedArrival(record) {
  const statusEvents = getEffectiveStatusEvents(record);
  const arrival = statusEvents.findLast(({ to }) => to === "arrived");
  if (!arrival) return null;
  const plan = getLatestNotification(record) ?? statusEvents.find(({ facilityId }) => facilityId);
  return plan && (plan.status === "diverted" || plan.facilityId !== arrival.facilityId) ? arrival : null;
}

/** Returns the notification by which another user changed the destination of `user`'s unit, or null. */
export function getRedirection(user, record) {
  const isAnnounced = TRANSPORT_STATUSES.includes(record.status) && getOpenNotification(record) !== null;
  if (!isAnnounced || !isCrew(user, record)) return null;

  // A status event can choose the first destination. Only a notification changes it.
  const plans = [
    ...getEffectiveStatusEvents(record).filter(({ from }) => from === "registered"),
    ...record.notifications.filter(({ cancellationReason }) => cancellationReason !== "superseded"),
  ];
  const index = plans.findLastIndex(({ facilityId }) => facilityId !== record.destinationFacilityId);
  if (index === -1) return null;

  const [formerPlan, ...laterPlans] = plans.slice(index);
  const hasUserNotified = laterPlans.some(({ sentBy }) => sentBy === user.id);
  return formerPlan.status === "diverted" || hasUserNotified ? null : laterPlans[0];
}
