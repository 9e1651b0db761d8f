"""The reunification search. This module alone decides which records and fields that group sees."""

from dataclasses import dataclass
from datetime import date
from functools import reduce
from operator import add

from django.db import connection, transaction
from django.db.models import Case, Prefetch, Q, QuerySet, Value, When
from rest_framework.exceptions import PermissionDenied

from tagtrail.accounts.groups import ConsoleGroup, is_in_group
from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.audit.services import create_audit_event
from tagtrail.records.models import RecordKind, StatusEvent, TrackingRecord, Triage
from tagtrail.records.search_expressions import SEARCH_NAME, SEARCH_TAG, NameDistance
from tagtrail.records.selectors import IS_DISCHARGED_DUPLICATE
from tagtrail.records.services.revision import audit_records_by_incident

MAX_MATCH_COUNT = 50
MIN_NAME_LENGTH = 2
MIN_PARTIAL_TAG_LENGTH = 3
# The index only preselects rows for NameDistance. "jhon" shares 1 of its 5 trigrams with "john".
WORD_SIMILARITY_THRESHOLD = "0.19"
REFERRED_TRIAGES = (Triage.EXPECTANT, Triage.DECEASED)
DECEASED_DISPOSITION = "deceased"


@dataclass(frozen=True)
class PersonLocation:
    status: str
    facility_name: str | None


@dataclass(frozen=True)
class PersonMatch:
    first_name: str | None
    last_name: str | None
    dob: date | None
    sex: str
    tag_number: str | None
    incident_name: str
    incident_location: str
    # None refers the enquiry to a supervisor.
    location: PersonLocation | None


@dataclass(frozen=True)
class PersonSearchResult:
    matches: list[PersonMatch]
    has_more: bool


@transaction.atomic
def search_people(*, user: User, query: str) -> PersonSearchResult:
    """Return the closest matches by name or tag. The audit log gets the disclosed records, never `query`."""
    if not is_in_group(user, ConsoleGroup.REUNIFICATION):
        raise PermissionDenied("Searching for people requires the reunification group.")

    candidates = (
        _get_searchable_records(user)
        .select_related("incident", "destination_facility")
        .prefetch_related(Prefetch("status_events", StatusEvent.objects.exclude_voided()))
    )
    records = list(_filter_by_name_or_tag(candidates, query)[: MAX_MATCH_COUNT + 1])
    disclosed_records = records[:MAX_MATCH_COUNT]
    if disclosed_records:
        audit_records_by_incident(user=user, action=AuditAction.PERSON_SEARCHED, records=disclosed_records)
    else:
        create_audit_event(user_id=user.id, organisation_id=user.organisation_id, action=AuditAction.PERSON_SEARCHED)

    matches = [_build_match(record) for record in disclosed_records]
    return PersonSearchResult(matches=matches, has_more=len(records) > MAX_MATCH_COUNT)


def _get_searchable_records(user: User) -> QuerySet[TrackingRecord]:
    # get_visible_records does not apply: it grants whole records by app role, and this group needs no role.
    return TrackingRecord.objects.filter(
        ~IS_DISCHARGED_DUPLICATE,
        incident__participants=user.organisation_id,
        kind__in=[RecordKind.PERSON, RecordKind.PATIENT],
        deleted_at=None,
    )


def _filter_by_name_or_tag(records: QuerySet[TrackingRecord], query: str) -> QuerySet[TrackingRecord]:
    """Order the matches closest first. Evaluate the result in the current transaction, which holds the threshold."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT normalize_search_text(%s), set_config('pg_trgm.word_similarity_threshold', %s, true)",
            [query, WORD_SIMILARITY_THRESHOLD],
        )
        terms = cursor.fetchone()[0].split()
    if not terms:
        return records.none()

    compact_query = "".join(terms)
    is_equal_tag = Q(search_tag=compact_query)
    is_tag_match = (
        Q(search_tag__contains=compact_query) if len(compact_query) >= MIN_PARTIAL_TAG_LENGTH else is_equal_tag
    )
    is_name_match = Q(*(Q(search_name__trigram_word_similar=term) for term in terms), name_distance__isnull=False)
    return (
        records.alias(search_name=SEARCH_NAME, search_tag=SEARCH_TAG)
        .alias(name_distance=reduce(add, (NameDistance("search_name", Value(term)) for term in terms)))
        .filter(is_tag_match | is_name_match if len(compact_query) >= MIN_NAME_LENGTH else is_tag_match)
        .order_by(
            Case(When(is_equal_tag, then=0), default="name_distance"), "last_name", "first_name", "tag_number", "id"
        )
    )


def _build_match(record: TrackingRecord) -> PersonMatch:
    is_referred = record.triage in REFERRED_TRIAGES or any(
        event.disposition == DECEASED_DISPOSITION for event in record.status_events.all()
    )
    facility_name = record.destination_facility.name if record.destination_facility else None
    return PersonMatch(
        first_name=record.first_name,
        last_name=record.last_name,
        dob=record.dob,
        sex=record.sex,
        tag_number=record.tag_number or record.duplicate_tag_number,
        incident_name=record.incident.name,
        incident_location=record.incident.location_text,
        location=None if is_referred else PersonLocation(status=record.status, facility_name=facility_name),
    )
