// A user with several roles has the union of their permissions. These predicates ignore the
// incident's status: callers check separately that it is not closed.
import { PRE_ARRIVAL_STATUSES, TRANSPORT_STATUSES } from "./enums";
import { EDITABLE_FIELDS } from "./recordFields";

const TRANSPORT_EDITABLE_FIELDS = ["vitals", "notes"];

export function hasRole(user, role) {
  return user.roles.includes(role);
}

export function canViewRecord(user, record) {
  return hasFieldRole(user) || isAssignedCrew(user, record) || isDestinationReceiver(user, record);
}

export function canCreateRecord(user) {
  return hasFieldRole(user);
}

/** Returns the names of the fields of `record` that `user` may change. */
export function getEditableFields(user, record) {
  if (hasFieldRole(user)) {
    return EDITABLE_FIELDS;
  }
  return isAssignedCrew(user, record) ? TRANSPORT_EDITABLE_FIELDS : [];
}

/** A voided status event also prevents deletion, because the record once left registered. */
export function canDeleteRecord(user, record) {
  const isCreator = hasRole(user, "responder") && record.createdBy === user.id;
  const hasNoHistory = record.status === "registered" && record.statusEvents.length === 0;
  return hasNoHistory && (isCreator || hasRole(user, "supervisor"));
}

export function canAssignUnit(user) {
  return hasFieldRole(user);
}

export function canAssess(user, record) {
  return hasFieldRole(user) || isAssignedCrew(user, record);
}

export function canTakePhoto(user) {
  return hasFieldRole(user);
}

/** Tells whether the user's roles cover the valid transition that starts at `from`. */
export function canMakeTransition(user, record, { from }) {
  if (from === "registered") return hasFieldRole(user);
  if (TRANSPORT_STATUSES.includes(from)) return hasFieldRole(user) || isAssignedCrew(user, record);
  return isDestinationReceiver(user, record);
}

export function canNotify(user, record) {
  if (hasFieldRole(user)) return PRE_ARRIVAL_STATUSES.includes(record.status);
  return isAssignedCrew(user, record) && TRANSPORT_STATUSES.includes(record.status);
}

export function canReply(user, record) {
  return isDestinationReceiver(user, record);
}

export function canStateCapacity(user) {
  return isFacilityReceiver(user);
}

export function canReportArrival(user) {
  return isFacilityReceiver(user);
}

export function canResolveArrivalReport(user) {
  return hasRole(user, "supervisor");
}

export function canCreateIncident(user) {
  return hasRole(user, "supervisor");
}

/** The same permission covers reopening. */
export function canCloseIncident(user, incident) {
  return hasRole(user, "supervisor") && incident.organisationId === user.organisationId;
}

export function hasFieldRole(user) {
  return hasRole(user, "responder") || hasRole(user, "supervisor");
}

export function isAssignedCrew(user, record) {
  return hasRole(user, "transport") && Boolean(user.unitId) && record.unitId === user.unitId;
}

function isDestinationReceiver(user, record) {
  return (
    hasRole(user, "receiver") && Boolean(user.facilityId) && record.destinationFacilityId === user.facilityId
  );
}

function isFacilityReceiver(user) {
  return hasRole(user, "receiver") && Boolean(user.facilityId);
}
