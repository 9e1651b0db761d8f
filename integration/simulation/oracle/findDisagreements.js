/** Returns a message for each record on which a device's `views` and the server's `rows` differ. */
export function findDisagreements({ name, user, views, rows }) {
  const expectedById = new Map(
    rows.filter((row) => isVisible(user, row)).map((row) => [row.id, formatRow(row)]),
  );
  const actualById = new Map(views.map((view) => [view.id, formatView(view)]));
  return [...new Set([...expectedById.keys(), ...actualById.keys()])]
    .filter((id) => expectedById.get(id) !== actualById.get(id))
    .map(
      (id) => `Record ${id} is ${actualById.get(id)} on ${name} and ${expectedById.get(id)} on the server.`,
    );
}

function isVisible({ roles, unitId, facilityId }, row) {
  const isVisibleByRole = {
    supervisor: true,
    responder: true,
    transport: row.unit_id === unitId,
    receiver: row.destination_facility_id === facilityId,
  };
  return row.deleted_at === null && roles.some((role) => isVisibleByRole[role]);
}

function formatRow(row) {
  return formatView({
    ...row,
    tagNumber: row.tag_number,
    duplicateTagNumber: row.duplicate_tag_number,
    lastName: row.last_name,
    unitId: row.unit_id,
    destinationFacilityId: row.destination_facility_id,
    statusEvents: row.status_events,
  });
}

function formatView(view) {
  const { version, tagNumber, duplicateTagNumber, lastName, address, notes, triage } = view;
  const { status, unitId, destinationFacilityId } = view;
  return JSON.stringify({
    fields: { version, tagNumber, duplicateTagNumber, lastName, address, notes, triage, hr: view.vitals?.hr },
    handover: { status, unitId, destinationFacilityId },
    observations: view.observations.map((observation) => `${observation.triage}/${observation.vitals?.hr}`),
    photos: view.photos.map(({ caption }) => caption).sort(),
    statusEvents: view.statusEvents.map(({ id }) => id).sort(),
    notifications: view.notifications.map((item) => `${item.id}/${item.status}/${item.reply}`).sort(),
  });
}
