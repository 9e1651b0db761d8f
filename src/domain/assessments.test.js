import assessmentCases from "../../contracts/assessments.json";
import { getAssessmentResult, isAssessmentPositive } from "./assessments";

test.each(assessmentCases)("$name is $result", ({ positive, result, ...assessment }) => {
  expect(getAssessmentResult(assessment)).toBe(result);
  expect(isAssessmentPositive(assessment)).toBe(positive);
});
