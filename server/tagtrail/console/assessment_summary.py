"""Summarises an assessment, worded as in the app's src/i18n/formatAssessment.js."""

from datetime import datetime

from tagtrail.console.formatting import format_clock_time
from tagtrail.records.assessment_rules import ANSWER_KEYS_BY_TYPE, is_finding
from tagtrail.records.models import Assessment, AssessmentType

QUESTION_LABELS = {
    "stElevation": "ST elevation",
    "ecgTime": "ECG time",
    "facialDroop": "Facial droop",
    "armDrift": "Arm drift",
    "speech": "Speech",
    "gcs": "GCS",
    "sbp": "Systolic",
    "rr": "RR",
    "penetratingInjury": "Penetrating injury",
    "amputation": "Amputation",
}
FINDING_LABELS = {
    "stElevation": "ST elevation",
    "facialDroop": "Facial droop",
    "armDrift": "Arm drift",
    "speech": "Abnormal speech",
    "gcs": "Low GCS",
    "sbp": "Low blood pressure",
    "rr": "Abnormal respiratory rate",
    "penetratingInjury": "Penetrating injury to head, neck or torso",
    "amputation": "Amputation above wrist or ankle",
}


def format_assessment_summary(assessment: Assessment) -> list[str]:
    """Return up to three lines: the abnormal findings, the measurements and the unanswered questions."""
    missing_questions = _list_missing_questions(assessment)
    lines = [" · ".join(_list_findings(assessment)), " · ".join(_list_measurements(assessment))]
    if missing_questions:
        lines.append(f"Not answered: {', '.join(missing_questions)}")
    return [line for line in lines if line]


def _list_findings(assessment: Assessment) -> list[str]:
    answers = assessment.answers
    return [label for key, label in FINDING_LABELS.items() if key in answers and is_finding(key, answers[key])]


def _list_missing_questions(assessment: Assessment) -> list[str]:
    missing_keys = ANSWER_KEYS_BY_TYPE[assessment.type] - assessment.answers.keys()
    return [label for key, label in QUESTION_LABELS.items() if key in missing_keys]


def _list_measurements(assessment: Assessment) -> list[str]:
    if assessment.type == AssessmentType.STEMI:
        return _list_ecg_measurements(assessment)
    if assessment.type == AssessmentType.STROKE:
        return _list_stroke_measurements(assessment)
    answers = assessment.answers
    return [f"{QUESTION_LABELS[key]} {answers[key]}" for key in ("gcs", "sbp", "rr") if key in answers]


def _list_ecg_measurements(assessment: Assessment) -> list[str]:
    # Without an ECG, "No ST elevation" would read as a negative result.
    if "ecgTime" not in assessment.answers:
        return []
    ecg_text = f"ECG {format_clock_time(datetime.fromisoformat(assessment.answers['ecgTime']))}"
    return ["No ST elevation", ecg_text] if assessment.answers.get("stElevation") is False else [ecg_text]


def _list_stroke_measurements(assessment: Assessment) -> list[str]:
    score, max_score = len(_list_findings(assessment)), len(ANSWER_KEYS_BY_TYPE[AssessmentType.STROKE])
    measurements = []
    if not _list_missing_questions(assessment):
        measurements.append(f"Score {score} of {max_score}")
    elif score:
        measurements.append(f"Score at least {score} of {max_score}")
    if assessment.onset_time:
        measurements.append(f"Last known well {format_clock_time(assessment.onset_time)}")
    return measurements
