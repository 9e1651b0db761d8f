import { planGroupAction, STATUS_BY_ACTION } from "~/domain/groupActions";
import { getOpenNotification } from "~/domain/notifications";
import { generateId } from "~/storage/generateId";
import { queueNotification } from "~/sync/handlers/notification";
import { queueReply } from "~/sync/handlers/reply";
import { queueStatusEvent } from "~/sync/handlers/statusEvent";
import { buildIncidentViews } from "~/sync/local/views";

export function createGroupActions({ localStore, random }) {
  function queueWrite(transaction, record, { action, excludedAssessmentIds = [], ...fields }) {
    if (action === "notify") {
      const assessmentIds = record.assessments
        .map(({ id }) => id)
        .filter((id) => !excludedAssessmentIds.includes(id));
      return queueNotification(transaction, record, { ...fields, assessmentIds, id: generateId(random) });
    }
    if (action === "confirm") {
      const notificationId = getOpenNotification(record).id;
      return queueReply(transaction, record, { notificationId, status: "confirmed" });
    }
    return queueStatusEvent(transaction, record, { ...fields, to: STATUS_BY_ACTION[action] });
  }

  async function queueGroupWrites(transaction, { action, recordIds, groupUnitId, ...fields }) {
    const candidates = [];
    for (const recordId of new Set(recordIds)) candidates.push(await transaction.getView(recordId));

    const { user } = transaction.getValues();
    const incidents = buildIncidentViews(localStore.getState());
    const plan = planGroupAction(action, candidates, { user, incidents, groupUnitId });

    const initialItemCount = transaction.getItems().length;
    for (const record of plan.records) await queueWrite(transaction, record, { ...fields, action });
    const queuedItems = transaction.getItems().slice(initialItemCount);
    return { ...plan, itemIds: queuedItems.map(({ id }) => id) };
  }

  return {
    /**
     * Queues `action` for each eligible record in one transaction, and resolves with planGroupAction's
     * result and the outbox `itemIds`. `fields` is `{facilityId?, etaMinutes?, unitId?, excludedAssessmentIds?}`.
     * See getSkipReason for `groupUnitId`.
     */
    async runGroupAction(action, recordIds, fields) {
      let result;
      await localStore.runTransaction(async (transaction) => {
        result = await queueGroupWrites(transaction, { ...fields, action, recordIds });
      });
      return result;
    },
  };
}
