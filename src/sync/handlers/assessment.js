import { isAssessmentPositive } from "~/domain/assessments";

import { getRecordReference } from "../outbox/items";
import { getTriagePriority } from "../outbox/priorities";

const ASSESSMENT = { entity: "assessment", op: "upsert" };

export function queueAssessment(transaction, record, { id, type, answers, onsetTime }) {
  const payload = { id, type, answers, onsetTime, createdAt: transaction.getTimestamp() };
  return transaction.addItem({ ...ASSESSMENT, ...getRecordReference(record), payload });
}

/** @type {import(".").Handler} */
export const assessmentHandler = {
  ...ASSESSMENT,
  // A later item of this queue can refer to the assessment's id.
  queue: "events",
  isVoidWhenFailed: true,
  permanentErrorCodes: ["validation_error"],
  getPriority: getTriagePriority,

  applyToView(record, { recordId, payload }, user) {
    // The feed can deliver an assessment before its upload is acknowledged.
    if (!record || record.assessments.some(({ id }) => id === payload.id)) return record;
    const assessment = {
      ...payload,
      recordId,
      positive: isAssessmentPositive(payload),
      createdByName: user.displayName,
    };
    return { ...record, assessments: [...record.assessments, assessment] };
  },

  sendItem: (api, { id, recordId, payload }) =>
    api.createAssessment({ recordId, assessment: payload, idempotencyKey: id }),

  storeResponse: (transaction, { recordId }, assessment) =>
    transaction.saveResponseChild(recordId, "assessments", assessment),
};
