/** @typedef {import("../api").components["schemas"]} Schemas */

export function createAssessmentCalls(callApi) {
  return {
    /** @returns {Promise<Schemas["Assessment"]>} */
    createAssessment: ({ recordId, assessment, idempotencyKey }) =>
      callApi({
        method: "post",
        url: `/records/${recordId}/assessments`,
        data: assessment,
        idempotencyKey,
        isExpected: (body) => body?.id === assessment.id,
      }),
  };
}
