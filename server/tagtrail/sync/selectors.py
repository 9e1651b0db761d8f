from datetime import datetime
from functools import cache, lru_cache
from typing import NamedTuple
from uuid import UUID

from django.db.models import BooleanField, ExpressionWrapper, F, Max, Q, TextField
from django.db.models.functions import Cast

from tagtrail.accounts.models import User
from tagtrail.core.compiled_query import CompiledQuery, IsAnyOf, Parameter
from tagtrail.incidents.models import Incident
from tagtrail.incidents.permissions import can_resolve_arrival_report
from tagtrail.incidents.selectors import load_recent_incidents
from tagtrail.records.models import Notification, TrackingRecord
from tagtrail.records.permissions import build_visibility_filter, get_assignment_ids, has_field_role
from tagtrail.sync.models import ServerEpoch

INITIAL_EPOCH = "00000000"


class RecordChange(NamedTuple):
    # Text, because building, hashing and formatting a UUID per record is a large share of a cached page's cost.
    record_id: str
    revision: int
    is_visible: bool


@lru_cache(maxsize=10_000)
def get_session_epoch(device_session_id: UUID) -> str:
    """Return the current epoch. It is constant during a device session, because `start_epoch` ends them all."""
    return ServerEpoch.objects.values_list("token", flat=True).last() or INITIAL_EPOCH


def get_epoch_start(epoch: str) -> datetime:
    return ServerEpoch.objects.filter(token=epoch).latest("id").created_at


def get_record_changes(*, user: User, incident: Incident, after_revision: int, limit: int) -> list[RecordChange]:
    """Return a visible incident's changes to records that `user` sees or once saw, oldest first.

    Changes that committed after `incident` was read are left out, so `incident.revision` is a valid cursor.
    """
    if after_revision == incident.revision:
        return []
    was_visible = Q() if has_field_role(user) else Q(assignment_history__overlap=get_assignment_ids(user))
    query = _compile_changes_query(was_visible, build_visibility_filter(user), limit)
    rows = query.fetch_rows(incident_id=incident.id, after_revision=after_revision, last_revision=incident.revision)
    return [RecordChange(*row) for row in rows]


def get_handover_revisions(user: User) -> dict[UUID, int]:
    """Return, by incident id, the latest handover that concerns `user` as a current or former party.

    Arrival reports count as handovers that concern every supervisor.
    """
    incidents = load_recent_incidents(user)
    assignment_ids = get_assignment_ids(user)
    rows = _compile_handover_query(has_assignment=bool(assignment_ids)).fetch_rows(
        incident_ids=[incident.id for incident in incidents], assignment_ids=assignment_ids, user_id=user.id
    )
    revisions: dict[UUID, int] = dict(rows)
    if can_resolve_arrival_report(user):
        for incident in incidents:
            if incident.arrival_report_revision > revisions.get(incident.id, 0):
                revisions[incident.id] = incident.arrival_report_revision
    return revisions


@cache
def _compile_handover_query(*, has_assignment: bool) -> CompiledQuery[TrackingRecord]:
    notifications = Notification.objects.filter(
        Q(IsAnyOf(F("facility"), Parameter("assignment_ids"))) | Q(sent_by=Parameter("user_id"))
    )
    concerns_user = Q(id__in=notifications.values("record"))
    # No index serves this condition, so even an empty list would scan every record.
    if has_assignment:
        concerns_user |= Q(assignment_history__overlap=Parameter("assignment_ids"))
    records = TrackingRecord.objects.filter(
        concerns_user, IsAnyOf(F("incident"), Parameter("incident_ids")), handover_revision__gt=0
    )
    return CompiledQuery(records.values_list("incident_id").annotate(Max("handover_revision")))


@lru_cache(maxsize=1_000)
def _compile_changes_query(was_visible: Q, is_visible: Q, limit: int) -> CompiledQuery[TrackingRecord]:
    """`Q` objects compare by value, so users share a query only if their filters hold the same ids."""
    records = TrackingRecord.objects.filter(
        was_visible,
        incident=Parameter("incident_id"),
        revision__gt=Parameter("after_revision"),
        revision__lte=Parameter("last_revision"),
    )
    columns = (Cast("id", TextField()), "revision", ExpressionWrapper(is_visible, output_field=BooleanField()))
    return CompiledQuery(records.order_by("revision").values_list(*columns)[:limit])
