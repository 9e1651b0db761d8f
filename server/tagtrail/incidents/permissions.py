from tagtrail.accounts.models import Role, User


def can_create_incident(user: User) -> bool:
    return Role.SUPERVISOR in user.roles
