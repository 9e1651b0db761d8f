from uuid import UUID

from tagtrail.accounts.models import Role, User
from tagtrail.incidents.models import Incident


def can_create_incident(user: User) -> bool:
    return Role.SUPERVISOR in user.roles


def can_close_incident(user: User, incident: Incident) -> bool:
    """Also decides who can reopen it."""
    return Role.SUPERVISOR in user.roles and incident.organisation_id == user.organisation_id


def can_view_summary(user: User) -> bool:
    return Role.SUPERVISOR in user.roles


def get_receiver_facility_id(user: User) -> UUID | None:
    """Return the facility for which `user` states capacity and reports arrivals."""
    return user.facility_id if Role.RECEIVER in user.roles else None


def can_resolve_arrival_report(user: User) -> bool:
    return Role.SUPERVISOR in user.roles


def can_view_arrival_reports(user: User) -> bool:
    return can_resolve_arrival_report(user) or get_receiver_facility_id(user) is not None
