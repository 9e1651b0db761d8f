// A marker is a string that identifies one save. Like the rest of the oracle, this imports no app code.

export const getFieldMarker = (field, value) => (field === "vitals" && value ? `hr-${value.hr}` : value);

export function getFieldMarkers(fields) {
  return ["lastName", "notes", "address", "vitals"]
    .map((field) => getFieldMarker(field, fields[field]))
    .filter(Boolean);
}

export function getItemMarkers({ id, op, recordId, payload }) {
  if (op === "delete") return [`deletion-${recordId}`];
  return payload.fields ? getFieldMarkers(payload.fields) : [id, payload.id, payload.caption, payload.reply];
}

/** Returns a marker once for each time that the server applied it to the record `row`. */
export function getAppliedMarkers(row) {
  return [
    ...["last_name", "notes", "address"].flatMap((column) =>
      getChanges(row.history, (state) => state[column]),
    ),
    ...getChanges(row.history, (state) => state.deleted_at && `deletion-${row.id}`),
    ...getChanges(row.observations, ({ vitals }) => getFieldMarker("vitals", vitals)),
    ...row.photos.map(({ caption }) => caption),
    ...row.status_events.map(({ id }) => id),
    ...row.notifications.flatMap(({ id, history }) => [id, ...getChanges(history, ({ reply }) => reply)]),
  ];
}

function getChanges(states, getValue) {
  return states.map(getValue).filter((value, index, values) => value && value !== values[index - 1]);
}
