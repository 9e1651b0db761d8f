import { isAssessmentPositive } from "~/domain/assessments";
import { canAssess } from "~/domain/permissions";

import { saveRecord } from "../state";
import { withIdempotency } from "../withIdempotency";
import { checkRecordWrite } from "./records";

export const assessmentRoutes = [
  { method: "POST", path: "/records/{id}/assessments", handle: withIdempotency(createAssessment) },
];

function createAssessment({ state, user, id, body }) {
  const errorResponse = checkRecordWrite(state, id, (record) => canAssess(user, record));
  if (errorResponse) return errorResponse;

  const record = state.records.get(id);
  const assessment = {
    ...body,
    recordId: id,
    positive: isAssessmentPositive(body),
    createdByName: user.displayName,
  };
  saveRecord(state, { ...record, assessments: [...record.assessments, assessment] });
  return { status: 201, body: assessment };
}
