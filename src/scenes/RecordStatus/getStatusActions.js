import { needsDestination } from "~/domain/notifications";
import { canNotify } from "~/domain/permissions";
import { getAllowedTransitions } from "~/domain/status";
import { STATUS_ICONS } from "~/theme/statusIcons";

/**
 * Returns the actions that `user` may take on `record`, the primary one first. An action saves the
 * transition `to` at once, opens `routeName`, or else opens the sheet of its `name`.
 */
export function getStatusActions(user, record) {
  const transitions = needsDestination(record) ? [] : getAllowedTransitions(user, record);
  const isRegistered = record.status === "registered";
  const createTransitionAction = (name, to) => ({
    name,
    to,
    icon: STATUS_ICONS[to],
    isAvailable: transitions.includes(to),
  });

  return [
    {
      name: "notify",
      icon: "hospital-building",
      routeName: "NotifyFacility",
      isAvailable: needsDestination(record) && canNotify(user, record),
    },
    { name: "destination", icon: "hospital-marker", isAvailable: transitions.includes("awaiting_transport") },
    createTransitionAction("pickup", "in_transport"),
    createTransitionAction("plannedArrival", "arrived"),
    { name: "arrival", isAvailable: transitions.includes("arrived") },
    createTransitionAction("receive", "received"),
    {
      name: isRegistered ? "release" : "discharge",
      icon: STATUS_ICONS.discharged,
      isAvailable: transitions.includes("discharged"),
    },
  ].filter(({ isAvailable }) => isAvailable);
}
