"""The change topics that each socket follows. An empty set means that the user has no access."""

from uuid import UUID

from tagtrail.accounts.models import User
from tagtrail.console.access import is_receiver, is_supervisor
from tagtrail.incidents.models import IncidentStatus
from tagtrail.incidents.selectors import get_participant_facilities, get_visible_incidents


def get_board_topics(user: User, incident_id: UUID) -> set[str]:
    """Follow the incident for its records, and its facilities for their diversion status."""
    incident = get_visible_incidents(user).filter(id=incident_id).first()
    if incident is None or not is_supervisor(user):
        return set()
    facility_ids = get_participant_facilities(incident).values_list("id", flat=True)
    return {str(topic_id) for topic_id in (incident.id, *facility_ids)}


def get_inbox_topics(user: User) -> set[str]:
    """Follow the facility for its handovers, and the active incidents for edits to incoming records."""
    if not is_receiver(user):
        return set()
    incident_ids = get_visible_incidents(user).filter(status=IncidentStatus.ACTIVE).values_list("id", flat=True)
    return {str(topic_id) for topic_id in (user.facility_id, *incident_ids)}
