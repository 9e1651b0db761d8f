// What a user can save. The app's rules decide only which actions its screens would offer.
import { applyConflictChoices, getConflictChoices } from "~/domain/conflicts";
import { getOpenNotification } from "~/domain/notifications";
import {
  canCreateRecord,
  canDeleteRecord,
  canNotify,
  canReply,
  canTakePhoto,
  getEditableFields,
} from "~/domain/permissions";
import { getAllowedTransitions } from "~/domain/status";

import { buildJpegCapture } from "../support/buildJpegCapture";

const EMPTY_VITALS = { hr: null, rr: null, sbp: null, dbp: null, spo2: null, gcs: null };
const TRIAGES = ["immediate", "delayed", "minor"];
// Small enough that two devices sometimes choose the same tag.
const TAG_COUNT = 60;

const canEditField = (user, record, field) => getEditableFields(user, record).includes(field);

/**
 * `run` saves with the unique `marker` or `index`, and resolves with the details that the oracle needs.
 * `isOffered(user, record)` selects the records that it applies to; a creation gets no record.
 */
export const OPERATIONS = {
  creation: { weight: 3, isOffered: canCreateRecord, run: createRecord },
  textEdit: { weight: 4, isOffered: (user, record) => canEditField(user, record, "notes"), run: editText },
  reading: { weight: 5, isOffered: (user, record) => canEditField(user, record, "vitals"), run: saveReading },
  deletion: { weight: 1, isOffered: canDeleteRecord, run: deleteRecord },
  transition: {
    weight: 3,
    isOffered: (user, record) => getAllowedTransitions(user, record).length > 0,
    run: changeStatus,
  },
  notification: { weight: 3, isOffered: canNotify, run: notifyFacility },
  reply: {
    weight: 8,
    isOffered: (user, record) =>
      canReply(user, record) &&
      getOpenNotification(record) !== null &&
      ["awaiting_transport", "in_transport"].includes(record.status),
    run: replyToNotification,
  },
  photo: { weight: 2, isOffered: canTakePhoto, run: addPhoto },
  resolution: { weight: 4, isOffered: (_user, record) => record.conflict !== null, run: resolveConflict },
};

async function createRecord({ app, random, marker }) {
  const tagNumber = `T-${random.drawInteger(TAG_COUNT)}`;
  const isTagUsed = (await app.findRecordByTag(tagNumber)) !== null;
  const fields = {
    lastName: marker,
    triage: random.pickElement(TRIAGES),
    tagNumber: isTagUsed ? null : tagNumber,
  };
  return { recordId: await app.createRecord(fields) };
}

async function editText({ app, user, record, random, marker }) {
  const field = random.pickElement(["notes", "address"].filter((name) => canEditField(user, record, name)));
  await app.updateRecord(record, { [field]: marker });
  return { field };
}

async function saveReading({ app, user, record, random, index }) {
  const triage = canEditField(user, record, "triage") ? random.pickElement(TRIAGES) : record.triage;
  const vitals = { ...EMPTY_VITALS, hr: index };
  await app.updateRecord(record, triage === record.triage ? { vitals } : { vitals, triage });
  return { field: "vitals", marker: `hr-${index}` };
}

async function deleteRecord({ app, record }) {
  await app.deleteRecord(record.id);
  return { marker: `deletion-${record.id}` };
}

async function changeStatus({ app, user, record, random, marker }) {
  const to = random.pickElement(getAllowedTransitions(user, record));
  const facilityId = record.destinationFacilityId ?? random.pickElement(app.getDirectory().facilities).id;
  // The server stores a disposition only for a discharge, so the event's id is the marker.
  await app.changeStatus(record.id, { to, facilityId, disposition: marker });
  // No event is queued if a download has just delivered the same transition.
  const item = app.getItems().find(({ payload }) => payload.disposition === marker);
  return { to, marker: item?.id ?? marker };
}

async function notifyFacility({ app, user, record, random }) {
  const { facilities, units } = app.getDirectory();
  const unitId = canCreateRecord(user) ? random.pickElement(units).id : user.unitId;
  const fields = { facilityId: random.pickElement(facilities).id, unitId, etaMinutes: 10 };
  return { marker: await app.notifyFacility(record.id, fields) };
}

async function replyToNotification({ app, record, random, marker }) {
  const notification = getOpenNotification(record);
  const status =
    notification.status === "pending" ? random.pickElement(["confirmed", "diverted"]) : "diverted";
  await app.replyToNotification(record.id, notification.id, { status, reply: marker });
}

async function addPhoto({ app, record, marker }) {
  await app.addPhoto(record.id, buildJpegCapture(marker));
}

async function resolveConflict({ app, record: { id, conflict }, random }) {
  const sideByField = Object.fromEntries(
    getConflictChoices(conflict).map(({ field, preselected }) => [
      field,
      preselected ?? random.pickElement(["local", "server"]),
    ]),
  );
  const conflictItem = app.getItems().find((item) => item.recordId === id && item.state === "conflict");
  await app.resolveConflict(id, applyConflictChoices(conflict, sideByField));
  return { conflict, conflictItem, sideByField };
}
