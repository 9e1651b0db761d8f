from tagtrail.accounts.models import Role, User
from tagtrail.incidents.models import Incident


def can_create_incident(user: User) -> bool:
    return Role.SUPERVISOR in user.roles


def can_close_incident(user: User, incident: Incident) -> bool:
    """Also decides who can reopen it."""
    return Role.SUPERVISOR in user.roles and incident.organisation_id == user.organisation_id


def can_view_summary(user: User) -> bool:
    return Role.SUPERVISOR in user.roles
