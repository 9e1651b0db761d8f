from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import NotFound, PermissionDenied

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.audit.services import create_audit_event
from tagtrail.core.change_events import publish_incident_change
from tagtrail.core.timestamps import clamp_device_time
from tagtrail.core.write_priority import write_priority
from tagtrail.incidents.exceptions import IncidentClosed
from tagtrail.incidents.models import Incident, IncidentStatus
from tagtrail.incidents.permissions import can_close_incident, can_create_incident
from tagtrail.incidents.selectors import get_visible_incidents
from tagtrail.organisations.models import Organisation


@transaction.atomic
def create_incident(
    *,
    user: User,
    incident_id: UUID,
    name: str,
    incident_type: str,
    location_text: str = "",
    started_at: datetime | None = None,
) -> Incident:
    """Create an incident for the user's organisation and its partners. Repeating an id changes nothing."""
    if not can_create_incident(user):
        raise PermissionDenied("Creating an incident requires the supervisor role.")

    organisation = user.organisation
    incident, is_created = Incident.objects.get_or_create(
        id=incident_id,
        defaults={
            "organisation": organisation,
            "name": name,
            "type": incident_type,
            "location_text": location_text,
            "started_at": clamp_device_time(started_at),
        },
    )
    if incident.organisation_id != organisation.id:
        raise PermissionDenied(f"Incident {incident_id} belongs to another organisation.")
    if is_created:
        incident.participants.add(organisation, *organisation.partners.all())
        audit_incident(user, incident, AuditAction.INCIDENT_CREATED)
    return incident


@transaction.atomic
def set_incident_status(*, user: User, incident_id: UUID, status: IncidentStatus) -> None:
    """Close or reopen an incident. Repeating its current status changes nothing."""
    incident = lock_incident(user=user, incident_id=incident_id)
    if not can_close_incident(user, incident):
        raise PermissionDenied(f"Only a supervisor of its organisation can close or reopen incident {incident_id}.")
    if incident.status == status:
        return

    is_closed = status == IncidentStatus.CLOSED
    incident.status = status
    incident.closed_at = timezone.now() if is_closed else None
    incident.save(update_fields=["status", "closed_at"])
    # The new revision makes a waiting feed request return the changed incident.
    allocate_revisions(incident, 1)
    audit_incident(user, incident, AuditAction.INCIDENT_CLOSED if is_closed else AuditAction.INCIDENT_REOPENED)


@transaction.atomic
def set_incident_participants(*, incident_id: UUID, partners: Iterable[Organisation]) -> None:
    """Make the incident's own organisation and `partners` its only participants."""
    incident = Incident.objects.select_for_update(no_key=True).get(id=incident_id)
    incident.participants.set([incident.organisation, *partners])
    # The new revision makes waiting feed requests and open sockets check their access again.
    allocate_revisions(incident, 1)


def lock_incident(*, user: User, incident_id: UUID) -> Incident:
    """Lock a visible incident's row until the transaction ends, which serializes its writes."""
    try:
        incident = get_visible_incidents(user).select_for_update(of=["self"], no_key=True).get(id=incident_id)
    except Incident.DoesNotExist:
        if Incident.objects.filter(id=incident_id).exists():
            raise PermissionDenied(f"The user does not participate in incident {incident_id}.") from None
        raise NotFound(f"Incident {incident_id} was not found.") from None
    write_priority.pause_long_polls()
    return incident


def check_incident_active(incident: Incident) -> None:
    if incident.status != IncidentStatus.ACTIVE:
        raise IncidentClosed(f"Incident {incident.id} is closed and read-only.")


def allocate_revisions(incident: Incident, count: int) -> range:
    """Return the next `count` revisions of an incident whose row is locked."""
    first_revision = incident.revision + 1
    incident.revision += count
    incident.save(update_fields=["revision"])
    publish_incident_change(incident.id)
    return range(first_revision, first_revision + count)


def audit_incident(user: User, incident: Incident, action: AuditAction) -> None:
    create_audit_event(user_id=user.id, organisation_id=user.organisation_id, action=action, incident_id=incident.id)
