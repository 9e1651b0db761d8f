import { generateId } from "~/storage/generateId";
import { queueAssignment } from "~/sync/handlers/assignment";
import { queueNotification } from "~/sync/handlers/notification";
import { queueReply } from "~/sync/handlers/reply";
import { queueStatusEvent } from "~/sync/handlers/statusEvent";

/** Each action accepts a record of any incident on the device. */
export function createHandoverActions({ localStore, random }) {
  const queueRecordItem = (queueItem, recordId, fields) =>
    localStore.runTransaction(async (transaction) =>
      queueItem(transaction, await transaction.getView(recordId), fields),
    );

  return {
    /** A `unitId` of null removes the assignment. */
    assignUnit: (recordId, unitId) => queueRecordItem(queueAssignment, recordId, unitId),

    /** `change` is `{to, facilityId?, unitId?, disposition?}`. */
    changeStatus: (recordId, change) => queueRecordItem(queueStatusEvent, recordId, change),

    /** `fields` is `{facilityId, etaMinutes, unitId, assessmentIds}`. Resolves with the notification's id. */
    async notifyFacility(recordId, fields) {
      const id = generateId(random);
      await queueRecordItem(queueNotification, recordId, { ...fields, id });
      return id;
    },

    replyToNotification: (recordId, notificationId, { status, reply }) =>
      queueRecordItem(queueReply, recordId, { notificationId, status, reply }),
  };
}
