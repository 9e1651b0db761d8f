from importlib import import_module

import pytest
from django.db import connection

from tagtrail.records.tests.factories import RecordFactory, build_record_payload


def test_history_keeps_each_value_with_its_time_and_author(put_record, incident, responder, supervisor):
    payload = build_record_payload(incident, triage="delayed", vitals={"hr": 90}, updatedAt="2024-05-01T10:00:00Z")
    put_record(responder, payload)

    edit = {"version": 1, "triage": "immediate", "vitals": {"hr": 130}, "updatedAt": "2024-05-01T10:05:00Z"}
    observations = put_record(supervisor, payload | edit).json()["observations"]

    assert [(item["at"], item["byName"], item["triage"], item["vitals"]["hr"]) for item in observations] == [
        ("2024-05-01T10:00:00Z", responder.display_name, "delayed", 90),
        ("2024-05-01T10:05:00Z", supervisor.display_name, "immediate", 130),
    ]


@pytest.mark.parametrize(
    ("edit", "expected_count"),
    [
        ({"triage": "immediate"}, 2),
        ({"vitals": {"hr": 91}}, 2),
        ({"vitals": None}, 2),
        ({"notes": "Stable"}, 1),
        ({"triage": "immediate", "version": 7}, 1),
    ],
)
def test_only_an_applied_clinical_change_is_observed(put_record, incident, responder, edit, expected_count):
    payload = build_record_payload(incident, triage="delayed", vitals={"hr": 90})
    put_record(responder, payload)

    put_record(responder, payload | {"version": 1} | edit)

    assert incident.records.get().observations.count() == expected_count


def test_migration_creates_the_first_observation(incident):
    record = RecordFactory(incident=incident, triage="minor", vitals={"hr": 80})

    with connection.cursor() as cursor:
        cursor.execute(import_module("tagtrail.records.migrations.0007_first_observations").CREATE_FIRST_OBSERVATIONS)

    assert record.observations.values_list("triage", "vitals", "observed_at").get() == (
        "minor",
        {"hr": 80},
        record.updated_at,
    )
