import json
from datetime import UTC, date, datetime, timedelta

import pytest
from django.conf import settings
from django.utils import timezone

from tagtrail.console import formatting
from tagtrail.console.assessment_summary import FINDING_LABELS, QUESTION_LABELS, format_assessment_summary
from tagtrail.console.templatetags.console import render_reply_badge
from tagtrail.records.models import Assessment, Notification, TrackingRecord, Triage

CURRENT_TIME = datetime(2027, 1, 9, 21, 14, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(monkeypatch):
    monkeypatch.setattr(timezone, "now", lambda: CURRENT_TIME)


@pytest.mark.parametrize(
    ("namespace", "key", "labels"),
    [
        ("domain", "disposition", formatting.DISPOSITION_LABELS),
        ("domain", "triage", {triage: formatting.format_triage(triage) for triage in Triage.values}),
        ("assessment", "finding", FINDING_LABELS),
        ("assessment", "question", QUESTION_LABELS),
    ],
)
def test_labels_match_app(namespace, key, labels):
    resources = json.loads((settings.BASE_DIR.parent / f"src/i18n/en/{namespace}.json").read_text())

    assert labels.items() <= resources[key].items()


@pytest.mark.parametrize(
    ("elapsed_time", "expected_texts"),
    [
        (timedelta(minutes=-6), ("21:20", "just now")),
        (timedelta(minutes=59), ("20:15", "59 min ago")),
        (timedelta(hours=22), ("Fri 23:14", "22 h ago")),
        (timedelta(days=7), ("Jan 2, 21:14", "7 d ago")),
    ],
)
def test_formats_time(elapsed_time, expected_texts):
    time = CURRENT_TIME - elapsed_time

    assert (formatting.format_clock_time(time), formatting.format_elapsed_time(time)) == expected_texts


@pytest.mark.parametrize(
    ("dob", "expected_text"),
    [
        (None, ""),
        (date(2027, 1, 10), "0 days"),
        (date(2027, 1, 8), "1 day"),
        (date(2026, 12, 9), "1 month"),
        (date(2025, 1, 10), "23 months"),
        (date(2025, 1, 9), "2 years"),
    ],
)
def test_formats_age(dob, expected_text):
    assert formatting.format_age(dob) == expected_text


@pytest.mark.parametrize(
    ("estimated_age", "expected_text"), [(None, ""), (0, "under 1 year"), (1, "about 1 year"), (40, "about 40 years")]
)
def test_formats_estimated_age(estimated_age, expected_text):
    assert formatting.format_record_age(TrackingRecord(estimated_age=estimated_age)) == expected_text


def test_date_of_birth_overrides_estimated_age():
    record = TrackingRecord(dob=date(2000, 1, 1), estimated_age=80)

    assert formatting.format_record_age(record) == formatting.format_age(record.dob)


@pytest.mark.parametrize(
    ("status", "elapsed_minutes", "expected_label"),
    [("pending", 9, "Pending"), ("pending", 10, "No response"), ("confirmed", 10, "Confirmed")],
)
def test_reply_badge_shows_reply_state(status, elapsed_minutes, expected_label):
    notification = Notification(status=status, delivered_at=CURRENT_TIME - timedelta(minutes=elapsed_minutes))

    assert f">{expected_label}<" in render_reply_badge(notification)


@pytest.mark.parametrize(
    ("assessment_type", "answers", "expected_lines"),
    [
        ("stemi", {"stElevation": False, "ecgTime": "2027-01-09T19:10:00Z"}, ["No ST elevation · ECG 19:10"]),
        ("stemi", {"stElevation": False}, ["Not answered: ECG time"]),
        ("stroke", {"facialDroop": 1, "armDrift": 0, "speech": 1}, ["Facial droop · Abnormal speech", "Score 2 of 3"]),
        ("stroke", {"armDrift": 1}, ["Arm drift", "Score at least 1 of 3", "Not answered: Facial droop, Speech"]),
        (
            "trauma",
            {"gcs": 15, "sbp": 0, "penetratingInjury": False, "amputation": False},
            ["Low blood pressure", "GCS 15 · Systolic 0", "Not answered: RR"],
        ),
    ],
)
def test_summarises_assessment(assessment_type, answers, expected_lines):
    assert format_assessment_summary(Assessment(type=assessment_type, answers=answers)) == expected_lines
