import { hasRole } from "./permissions";

/** Returns the route names of the top tabs that the roles of `user` grant. */
export function getIncidentTabs(user) {
  const isSupervisor = hasRole(user, "supervisor");
  return [
    !isOnlyReceiver(user) && "Records",
    (isSupervisor || hasRole(user, "receiver")) && "Inbox",
    isSupervisor && "Summary",
  ].filter(Boolean);
}

export function isOnlyReceiver(user) {
  return hasRole(user, "receiver") && user.roles.length === 1;
}
