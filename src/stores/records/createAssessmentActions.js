import { generateId } from "~/storage/generateId";
import { queueAssessment } from "~/sync/handlers/assessment";

export function createAssessmentActions({ localStore, random }) {
  return {
    /** Saves all of `drafts`, which are `{type, answers, onsetTime}`, or none of them. */
    createAssessments: (recordId, drafts) =>
      localStore.runTransaction(async (transaction) => {
        const record = await transaction.getView(recordId);
        for (const draft of drafts) {
          await queueAssessment(transaction, record, { ...draft, id: generateId(random) });
        }
      }),
  };
}
