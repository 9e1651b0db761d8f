// Each flow enters marked patient data through the real sessions of the phones, and waits for its result.
import { applyConflictChoices } from "~/domain/conflicts";
import { buildMergeConflict, planMerge } from "~/domain/duplicates";

import { waitForEmptyOutbox } from "../support/waitForEmptyOutbox";
import { waitForValue } from "../support/waitForValue";
import { buildMarkedCapture, buildMarkedPatient, LOCATION, markTag, markText } from "./markers";

const REJECTED_AGE_YEARS = 113;
// PostgreSQL's error for a violated check quotes the whole row.
const FAILING_CONSTRAINT_SQL = `ALTER TABLE records_trackingrecord ADD CHECK (estimated_age <> ${REJECTED_AGE_YEARS})`;

export async function syncPhones(...phones) {
  for (const phone of phones) {
    await waitForEmptyOutbox(phone);
    await phone.syncNow();
  }
}

export async function startIncident(phones) {
  const fields = { name: "Bus collision", type: "mci", locationText: "I-35" };
  const incidentId = await phones.supervisor.createIncident(fields);
  await syncPhones(phones.supervisor);
  for (const phone of Object.values(phones)) {
    await phone.openIncident(incidentId);
    await phone.syncNow();
  }
  return incidentId;
}

/** Queues a patient with a location, a photo, an assessment and belongings. Resolves with the record's id. */
export async function registerPatient(phone) {
  const location = phone.session.stores.location.getState();
  await location.requestPermission();
  const stopTracking = location.startTracking();
  await waitForValue(phone.adapters.location.isWatching, true);
  phone.adapters.location.emitFix(LOCATION);
  const recordId = await phone.createRecord(buildMarkedPatient(1));
  stopTracking();

  await phone.addPhoto(recordId, buildMarkedCapture());
  await phone.createAssessments(recordId, [{ type: "trauma", answers: { gcs: 9 }, onsetTime: null }]);
  for (const kind of ["pet", "property"]) {
    await phone.createRecord({ kind, firstName: markText(kind), ownerId: recordId });
  }
  return recordId;
}

export async function downloadPhoto(phone, recordId) {
  await waitForValue(() => phone.getView(recordId)?.photos.length, 1);
  const [{ id: photoId }] = (await phone.findRecordByTag(markTag(1))).photos;
  for (const variant of ["file", "thumbnail"]) await phone.loadImage({ recordId, photoId, variant });
}

export async function resolveVersionConflict({ responder, supervisor }, recordId) {
  responder.setConnected(false);
  await responder.editRecord(recordId, { notes: markText("responder's notes") });
  await supervisor.editRecord(recordId, { notes: markText("supervisor's notes") });
  await syncPhones(supervisor);
  responder.setConnected(true);
  await waitForValue(() => responder.getView(recordId).syncState, "conflict");
  await responder.resolveConflict(recordId, responder.getView(recordId).conflict.local);
  await syncPhones(responder);
}

export async function mergeDuplicateTag({ responder, supervisor }) {
  responder.setConnected(false);
  const recordIds = await Promise.all(
    [supervisor, responder].map((phone) => phone.createRecord(buildMarkedPatient(2))),
  );
  await syncPhones(supervisor);
  responder.setConnected(true);
  await syncPhones(responder);
  await waitForValue(() => recordIds.map((id) => responder.getView(id)?.tagNumber), [markTag(2), null]);
  const plan = planMerge(...recordIds.map(responder.getView));
  await responder.mergeDuplicate(plan, applyConflictChoices(buildMergeConflict(plan), {}));
  await syncPhones(responder);
}

export async function deleteRecord(phone) {
  const recordId = await phone.createRecord(buildMarkedPatient(3));
  await syncPhones(phone);
  await phone.deleteRecord(recordId);
  await syncPhones(phone);
}

/** Causes a 400, a 403 and a 500, each for a marked record. */
export async function causeUploadErrors({ responder, crew }, deployment) {
  await deployment.runStatement(FAILING_CONSTRAINT_SQL);
  const uploads = [
    [responder, { address: markText("a".repeat(500)) }, 400],
    [crew, {}, 403],
    [responder, { estimatedAge: REJECTED_AGE_YEARS }, 500],
  ];
  for (const [phone, overrides, expectedStatus] of uploads) {
    const recordId = await phone.createRecord(buildMarkedPatient(expectedStatus, overrides));
    await waitForValue(() => phone.getItems()[0].lastError !== null, true);
    await waitForValue(() => phone.link.errors.includes(`PUT /records/${recordId}: ${expectedStatus}`), true);
    await phone.discardItem(phone.getItems()[0].id);
  }
}

export async function notifyFacility({ responder, receiver }, recordId) {
  const { facilities, units } = responder.getDirectory();
  const notificationId = await responder.notifyFacility(recordId, {
    facilityId: facilities[0].id,
    unitId: units[0].id,
    etaMinutes: 10,
    assessmentIds: responder.getView(recordId).assessments.map(({ id }) => id),
  });
  await waitForValue(() => receiver.getView(recordId)?.notifications.at(-1)?.id, notificationId);
  return notificationId;
}

export async function divertPatient({ responder, receiver }, { recordId, notificationId }) {
  const reply = { status: "diverted", reply: markText("reason") };
  await receiver.replyToNotification(recordId, notificationId, reply);
  await waitForValue(() => responder.getView(recordId).destinationFacilityId, null);
}

export async function transportPatient({ crew, receiver }, { recordId, notificationId }) {
  await receiver.replyToNotification(recordId, notificationId, {
    status: "confirmed",
    reply: markText("reply"),
  });
  await waitForValue(() => crew.getView(recordId)?.notifications.at(-1)?.status, "confirmed");
  const { facilityId } = receiver.getDirectory().user;
  await crew.changeStatus(recordId, { to: "in_transport" });
  await crew.changeStatus(recordId, { to: "arrived", facilityId });
  await waitForValue(() => receiver.getView(recordId).status, "arrived");
  await receiver.changeStatus(recordId, { to: "received" });
  await receiver.changeStatus(recordId, { to: "discharged", disposition: markText("disposition") });
  await syncPhones(receiver);
}

export async function confirmWalkIn({ supervisor, receiver }, incidentId) {
  const getReports = () => supervisor.getDirectory().incidents[0].arrivalReports;
  const recordId = await supervisor.createRecord(buildMarkedPatient(4));
  await receiver.reportArrival(incidentId, markTag(4));
  await waitForValue(() => getReports().length, 1);
  await supervisor.confirmArrival(getReports()[0].id, recordId);
  await syncPhones(supervisor);
}
