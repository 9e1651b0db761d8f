from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.organisations.tests.factories import FacilityFactory, UnitFactory
from tagtrail.records.models import Correction
from tagtrail.records.tests.factories import (
    AssessmentFactory,
    NotificationFactory,
    PhotoFactory,
    RecordFactory,
    StatusEventFactory,
)


def add_related_rows(record):
    """Add one row of each type that the incident list, the board and the page of `record` display."""
    incident, organisation = record.incident, record.incident.organisation
    facility, unit = FacilityFactory(organisation=organisation), UnitFactory(organisation=organisation)
    past_time = timezone.now() - timedelta(hours=1)
    diversion = {"status": "diverted", "reply": "Full", "replied_at": past_time, "replied_by": record.created_by}

    IncidentFactory(organisation=organisation)
    IncidentFactory(organisation=organisation, closed=True)
    incoming_record = RecordFactory(incident=incident, status="in_transport", destination_facility=facility, unit=unit)
    NotificationFactory(record=incoming_record, facility=facility, delivered_at=past_time)
    duplicate = RecordFactory(incident=incident, status="awaiting_transport", duplicate_tag_number=record.tag_number)
    NotificationFactory(record=duplicate, **diversion)
    NotificationFactory(record=record, unit=unit, **diversion)
    event = StatusEventFactory(record=record, facility=facility, unit=unit, revision=duplicate.revision)
    Correction.objects.create(status_event=event, reason="Error", created_by=record.created_by)
    RecordFactory(incident=incident, kind="pet", owner_id=record.id, destination_facility=facility)
    record.observations.create(
        version=event.revision, triage="minor", created_by=record.created_by, observed_at=past_time
    )
    incident.arrival_reports.create(
        facility=facility, tag_number=record.tag_number, reported_by=record.created_by, reported_at=past_time
    )
    AssessmentFactory(record=record)
    PhotoFactory(record=record)


def count_queries(client, url):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(url).status_code == 200
    return len(queries)


@pytest.mark.parametrize("path", ["incidents", "incidents/{record.incident_id}", "records/{record.id}"])
def test_query_count_is_independent_of_row_count(client, supervisor, path):
    record = RecordFactory(incident__organisation=supervisor.organisation, tag_number="T-1")
    url = f"/console/{path.format(record=record)}"
    client.force_login(supervisor)
    add_related_rows(record)
    expected_count = count_queries(client, url)

    add_related_rows(record)
    add_related_rows(record)

    assert count_queries(client, url) == expected_count
