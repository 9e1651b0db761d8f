import { queueAssignment } from "~/sync/handlers/assignment";

export function createAssignmentActions({ localStore }) {
  return {
    /** A `unitId` of null removes the assignment. */
    assignUnit: (recordId, unitId) =>
      localStore.runTransaction(async (transaction) =>
        queueAssignment(transaction, await transaction.getView(recordId), unitId),
      ),
  };
}
