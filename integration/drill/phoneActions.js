// What a user reads and does on one phone. A patient is identified by the number on their tag.
import { applyConflictChoices } from "~/domain/conflicts";
import { buildMergeConflict, getCountedRecords, planMerge } from "~/domain/duplicates";
import { getOpenNotification } from "~/domain/notifications";

import { waitForValue } from "../support/waitForValue";
import { buildPatient, formatTag } from "./participants";

const ETA_MINUTES = 15;

export const getIncident = (phone) => phone.getDirectory().incidents[0];
export const getRecords = (phone) => getCountedRecords(phone.getRecordsState().recordsById);
export const getRecord = (phone, number) => getRecordsUnderTag(phone, number)[0];

export function getFacilityId(phone, facilityName) {
  return phone.getDirectory().facilities.find(({ name }) => name === facilityName).id;
}

function getRecordsUnderTag(phone, number) {
  return getRecords(phone).filter(
    (record) => (record.tagNumber ?? record.duplicateTagNumber) === formatTag(number),
  );
}

/** Resolves once each patient in `numbers` has `expectedFields`, which may include `notificationStatus`. */
export function waitForRecords(phone, numbers, expectedFields) {
  function getFields(number) {
    const record = getRecord(phone, number);
    const fields = { ...record, notificationStatus: record?.notifications.at(-1)?.status };
    return { number, ...Object.fromEntries(Object.keys(expectedFields).map((key) => [key, fields[key]])) };
  }
  return waitForValue(
    () => numbers.map(getFields),
    numbers.map((number) => ({ number, ...expectedFields })),
  );
}

export async function registerPatients(phone, numbers) {
  for (const number of numbers) await phone.createRecord(buildPatient(number));
}

/** Answers "Same patient" and keeps the preselected fields. */
export function resolveAsSamePatient(phone, number) {
  const plan = planMerge(...getRecordsUnderTag(phone, number));
  return phone.mergeDuplicate(plan, applyConflictChoices(buildMergeConflict(plan), {}));
}

/** Answers "Different patient" for the two records under the tag of `sharedNumber`. */
export async function resolveAsDifferentPatient(phone, { sharedNumber, retaggedNumber }) {
  const { lastName, tagNumber } = buildPatient(retaggedNumber);
  const record = getRecordsUnderTag(phone, sharedNumber).find((candidate) => candidate.lastName === lastName);
  await phone.updateRecord(record, { tagNumber, duplicateTagNumber: null });
  // Upload order decides which record holds the shared tag.
  if (record.tagNumber) await phone.claimTag({ survivor: getRecord(phone, sharedNumber) });
}

export function runGroupAction(phone, action, numbers, options) {
  const recordIds = numbers.map((number) => getRecord(phone, number).id);
  return phone.runGroupAction(action, recordIds, options);
}

export function notifyFacility(phone, { numbers, facility, unit }) {
  return runGroupAction(phone, "notify", numbers, {
    facilityId: getFacilityId(phone, facility),
    unitId: unit ? phone.getDirectory().units.find(({ name }) => name === unit).id : null,
    etaMinutes: ETA_MINUTES,
  });
}

export async function divertPatients(phone, numbers, reason) {
  for (const number of numbers) {
    const record = getRecord(phone, number);
    await phone.replyToNotification(record.id, getOpenNotification(record).id, {
      status: "diverted",
      reply: reason,
    });
  }
}

export async function dischargePatients(phone, numbers, disposition) {
  for (const number of numbers) {
    await phone.changeStatus(getRecord(phone, number).id, { to: "discharged", disposition });
  }
}

export function reportWalkIn(phone, number) {
  return phone.reportArrival(getIncident(phone).id, formatTag(number));
}

export function confirmWalkIn(phone, number) {
  return phone.confirmArrival(getArrivalReport(phone, number).id, getRecord(phone, number).id);
}

export function dismissWalkIn(phone, number) {
  return phone.dismissArrival(getArrivalReport(phone, number).id);
}

function getArrivalReport(phone, number) {
  return getIncident(phone).arrivalReports.find(({ tagNumber }) => tagNumber === formatTag(number));
}
