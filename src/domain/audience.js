// The audience of a handover is the users, the unit and the facilities that take part in it.

/** Returns no id for a record that has neither a destination nor a notification. */
export function getRecordAudienceIds({ destinationFacilityId, unitId, notifications }) {
  if (destinationFacilityId === null && notifications.length === 0) return [];
  const notificationIds = notifications.flatMap(({ sentBy, facilityId }) => [sentBy, facilityId]);
  return [...new Set([destinationFacilityId, unitId, ...notificationIds])].filter(Boolean);
}

export function getUserAudienceIds({ id, unitId, facilityId }) {
  return [id, unitId, facilityId].filter(Boolean);
}

export function hasAudienceMember(record, audienceIds) {
  return getRecordAudienceIds(record).some((id) => audienceIds.includes(id));
}

export function isCrew(user, record) {
  return user.unitId !== null && user.unitId === record.unitId;
}

export function isSenderOrCrew(user, record) {
  return isCrew(user, record) || record.notifications.some(({ sentBy }) => sentBy === user.id);
}
