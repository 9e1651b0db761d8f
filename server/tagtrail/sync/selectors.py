from datetime import datetime
from functools import lru_cache
from uuid import UUID

from django.db.models import Max, Q

from tagtrail.accounts.models import User
from tagtrail.incidents.permissions import can_resolve_arrival_report
from tagtrail.incidents.selectors import get_recent_incidents
from tagtrail.records.models import Notification, TrackingRecord
from tagtrail.records.permissions import get_assignment_ids
from tagtrail.sync.models import ServerEpoch

INITIAL_EPOCH = "00000000"


@lru_cache(maxsize=10_000)
def get_session_epoch(device_session_id: UUID) -> str:
    """Return the current epoch. It is constant during a device session, because `start_epoch` ends them all."""
    return ServerEpoch.objects.values_list("token", flat=True).last() or INITIAL_EPOCH


def get_epoch_start(epoch: str) -> datetime:
    return ServerEpoch.objects.filter(token=epoch).latest("id").created_at


def get_handover_revisions(user: User) -> dict[UUID, int]:
    """Return, by incident id, the latest handover that concerns `user` as a current or former party.

    Arrival reports count as handovers that concern every supervisor.
    """
    assignment_ids = get_assignment_ids(user)
    notifications = Notification.objects.filter(Q(facility__in=assignment_ids) | Q(sent_by=user))
    concerns_user = Q(id__in=notifications.values("record"))
    # No index serves this condition, so even an empty list would scan every record.
    if assignment_ids:
        concerns_user |= Q(assignment_history__overlap=assignment_ids)
    records = TrackingRecord.objects.filter(
        concerns_user, incident__in=get_recent_incidents(user).values("id"), handover_revision__gt=0
    )
    revisions: dict[UUID, int] = dict(records.values_list("incident_id").annotate(Max("handover_revision")))
    if can_resolve_arrival_report(user):
        incidents = get_recent_incidents(user).filter(arrival_report_revision__gt=0)
        for incident_id, report_revision in incidents.values_list("id", "arrival_report_revision"):
            revisions[incident_id] = max(report_revision, revisions.get(incident_id, 0))
    return revisions
