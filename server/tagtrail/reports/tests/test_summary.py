from functools import partial

import pytest
from django.utils import timezone

from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.records.models import RecordStatus, Triage
from tagtrail.records.tests.factories import RecordFactory, StatusEventFactory

ZERO_BY_TRIAGE = dict.fromkeys(Triage.values, 0)
ZERO_BY_STATUS = dict.fromkeys(RecordStatus.values, 0)


@pytest.fixture
def incident(organisation):
    return IncidentFactory(organisation=organisation)


@pytest.fixture
def create_record(incident, supervisor):
    return partial(RecordFactory, incident=incident, created_by=supervisor)


@pytest.fixture
def get_summary(create_api_client, supervisor, incident):
    client = create_api_client(supervisor)
    return lambda: client.get(f"/incidents/{incident.id}/summary").json()


def test_counts_people_by_triage_status_and_facility(get_summary, create_record, receiver):
    create_record(kind="person")
    for triage in ("immediate", "immediate", "minor"):
        create_record(triage=triage, status="in_transport", destination_facility=receiver.facility)

    assert get_summary()["people"] == {
        "total": 4,
        "byTriage": ZERO_BY_TRIAGE | {"immediate": 2, "minor": 1, "none": 1},
        "byStatus": ZERO_BY_STATUS | {"registered": 1, "in_transport": 3},
        "byFacility": [
            {
                "facilityId": str(receiver.facility_id),
                "total": 3,
                "byTriage": ZERO_BY_TRIAGE | {"immediate": 2, "minor": 1},
            }
        ],
    }


def test_counts_pets_and_property_apart_from_people(get_summary, create_record, receiver):
    for kind in ("pet", "pet", "property"):
        create_record(kind=kind, destination_facility=receiver.facility)

    no_people = {"total": 0, "byTriage": ZERO_BY_TRIAGE, "byStatus": ZERO_BY_STATUS, "byFacility": []}
    assert get_summary() == {"people": no_people, "petCount": 2, "propertyCount": 1}


@pytest.mark.parametrize(("disposition", "expected_total"), [("duplicate", 0), ("treated_released", 1)])
def test_skips_a_discharged_duplicate(get_summary, create_record, disposition, expected_total):
    StatusEventFactory(record=create_record(status="discharged"), disposition=disposition)

    assert get_summary()["people"]["total"] == expected_total


def test_skips_deleted_records_and_other_incidents(get_summary, create_record, organisation):
    create_record(deleted_at=timezone.now())
    create_record(incident=IncidentFactory(organisation=organisation))

    assert get_summary()["people"]["total"] == 0


@pytest.mark.parametrize("record_count", [1, 50])
def test_query_count_is_constant(get_summary, create_record, record_count, django_assert_num_queries):
    for _ in range(record_count):
        create_record()

    with django_assert_num_queries(3):
        assert get_summary()["people"]["total"] == record_count
