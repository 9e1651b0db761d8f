"""The clinical rules of the three checklists. contracts/assessments.json keeps them equal to the app's."""

from datetime import timedelta

from django.db import models

from tagtrail.records.models import Assessment, AssessmentType

STROKE_ONSET_WINDOW = timedelta(hours=24)
ANSWER_KEYS_BY_TYPE: dict[str, frozenset[str]] = {
    AssessmentType.STEMI: frozenset({"stElevation", "ecgTime"}),
    AssessmentType.STROKE: frozenset({"facialDroop", "armDrift", "speech"}),
    AssessmentType.TRAUMA: frozenset({"gcs", "sbp", "rr", "penetratingInjury", "amputation"}),
}


class AssessmentResult(models.TextChoices):
    POSITIVE = "positive"
    NEGATIVE = "negative"
    INCOMPLETE = "incomplete"
    ONSET_UNKNOWN = "onsetUnknown", "Signs present, onset unknown"
    ONSET_OVER_24_HOURS = "onsetOver24Hours", "Signs present, onset over 24 hours ago"


def get_assessment_result(assessment: Assessment) -> AssessmentResult:
    """Return the result to display. It is NEGATIVE only if every question was answered."""
    if not _has_finding(assessment):
        is_complete = ANSWER_KEYS_BY_TYPE[assessment.type] <= assessment.answers.keys()
        return AssessmentResult.NEGATIVE if is_complete else AssessmentResult.INCOMPLETE
    if assessment.type == AssessmentType.STROKE:
        if assessment.onset_time is None:
            return AssessmentResult.ONSET_UNKNOWN
        if assessment.created_at - assessment.onset_time > STROKE_ONSET_WINDOW:
            return AssessmentResult.ONSET_OVER_24_HOURS
    return AssessmentResult.POSITIVE


def _has_finding(assessment: Assessment) -> bool:
    return any(is_finding(key, answer) for key, answer in assessment.answers.items() if key != "ecgTime")


def is_finding(key: str, answer: int) -> bool:
    match key:
        case "gcs":
            return answer <= 13
        case "sbp":
            return answer < 90
        case "rr":
            return answer < 10 or answer > 29
        case _:
            return bool(answer)
