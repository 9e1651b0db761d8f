import pytest
from django.contrib.auth.models import Group
from django.db import connection
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from tagtrail.accounts.groups import ConsoleGroup
from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.records.models import TrackingRecord
from tagtrail.records.services import person_search
from tagtrail.records.services.person_search import search_people
from tagtrail.records.tests.factories import RecordFactory, StatusEventFactory


@pytest.fixture
def searcher(organisation):
    user = UserFactory(organisation=organisation)
    user.groups.add(Group.objects.get_or_create(name=ConsoleGroup.REUNIFICATION)[0])
    return user


def search_tags(user, query):
    return [match.tag_number for match in search_people(user=user, query=query).matches]


@pytest.mark.parametrize(
    ("first_name", "last_name", "query", "is_match"),
    [
        ("José", "Núñez", "JOSE NUNEZ", True),
        ("Jose", "Nunez", "Núñez, José", True),
        ("Jose\u0301", "Łukasz", "josé lukasz", True),
        ("John", "Smith", "jhon smtih", True),
        ("John", "Smith", "jon smyth", True),
        ("John", "Smith", "J. Smith", True),
        ("Katherine", None, "catherine", True),
        ("Sean", "O\u2019Brien", "obrien", True),
        ("Ana", "de la Cruz", "delacruz", True),
        ("Ana", "Reyes-Ortiz", "ortiz", True),
        ("Ana", "Reyes", "t1001", True),
        (None, None, " 1001 ", True),
        ("Ana", "Reyes", "T-1002", False),
        ("John", "Smith", "Jane Smith", False),
        ("Mei", "Chen", "Owen", False),
        ("Ana", "Reyes", "a", False),
        ("Ana", "Reyes", "%_", False),
        ("ß" * 200, None, "smith", False),
    ],
)
def test_matches_names_and_tags(searcher, incident, first_name, last_name, query, is_match):
    RecordFactory(incident=incident, first_name=first_name, last_name=last_name, tag_number="T-1001")

    assert search_tags(searcher, query) == (["T-1001"] if is_match else [])


def test_orders_closest_match_first_across_incidents(searcher, incident):
    RecordFactory(incident=incident, last_name="Chan", tag_number="T-1")
    RecordFactory(incident__organisation=searcher.organisation, last_name="Chen", tag_number="T-2")

    assert search_tags(searcher, "chen") == ["T-2", "T-1"]


def test_omits_foreign_deleted_duplicate_and_non_human_records(searcher, incident):
    RecordFactory(last_name="Chen")
    RecordFactory(incident=incident, last_name="Chen", deleted_at=timezone.now())
    RecordFactory(incident=incident, last_name="Chen", kind="property")
    StatusEventFactory(record__incident=incident, record__last_name="Chen", disposition="duplicate")

    assert search_tags(searcher, "chen") == []


@pytest.mark.parametrize(
    ("triage", "disposition", "is_referred"),
    [
        ("deceased", "transferred", True),
        ("expectant", "admitted", True),
        ("minor", "deceased", True),
        ("immediate", "admitted", False),
    ],
)
def test_withholds_location_of_deceased_and_expectant(searcher, incident, triage, disposition, is_referred):
    StatusEventFactory(
        record__incident=incident, record__last_name="Chen", record__triage=triage, disposition=disposition
    )

    [match] = search_people(user=searcher, query="chen").matches

    assert (match.location is None) == is_referred


def test_limits_match_count(searcher, incident, monkeypatch):
    monkeypatch.setattr(person_search, "MAX_MATCH_COUNT", 2)
    RecordFactory.create_batch(3, incident=incident, last_name="Chen")

    result = search_people(user=searcher, query="chen")

    assert (len(result.matches), result.has_more) == (2, True)


def test_audits_each_search_without_its_text(searcher, incident):
    record = RecordFactory(incident=incident, last_name="Chen")

    search_people(user=searcher, query="chen")
    search_people(user=searcher, query="okafor")

    events = AuditEvent.objects.filter(action=AuditAction.PERSON_SEARCHED, user_id=searcher.id).order_by("id")
    assert list(events.values_list("record_ids", "detail")) == [([record.id], ""), ([], "")]


def test_requires_reunification_group(supervisor):
    with pytest.raises(PermissionDenied):
        search_people(user=supervisor, query="chen")


def test_filter_matches_both_index_expressions(db):
    connection.cursor().execute("SET LOCAL enable_seqscan = off")

    plan = person_search._filter_by_name_or_tag(TrackingRecord.objects.all(), "chen").explain()

    assert "record_search_name" in plan
    assert "record_search_tag" in plan
