from django.contrib.auth.models import Group
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from tagtrail.accounts.groups import ConsoleGroup
from tagtrail.accounts.models import DeviceSession, User
from tagtrail.accounts.totp.services import delete_authenticators
from tagtrail.audit.models import AuditAction
from tagtrail.audit.services import create_audit_event
from tagtrail.organisations.models import Organisation, SignInMethod


@transaction.atomic
def create_organisation(*, name: str, username: str, email: str, display_name: str) -> User:
    """Create an organisation and return its first administrator, who has no password yet."""
    organisation = Organisation.objects.create(name=name)
    administrator = User.objects.create_user(username, email, display_name=display_name, organisation=organisation)
    administrator.groups.add(Group.objects.get(name=ConsoleGroup.ADMINISTRATOR))
    audit_administration(administrator=administrator, detail=f"Created organisation “{name}” from the command line")
    return administrator


@transaction.atomic
def restore_password_sign_in(*, administrator: User) -> None:
    organisation = administrator.organisation
    organisation.sign_in_method = SignInMethod.LOCAL
    organisation.save(update_fields=["sign_in_method"])
    audit_administration(administrator=administrator, detail="Restored password sign-in from the command line")


@transaction.atomic
def revoke_device_sessions(*, administrator: User, device_sessions: QuerySet[DeviceSession]) -> None:
    """End `device_sessions`, and make each device erase its synced data when it next connects."""
    device_sessions.update(requires_erasure=True)
    for device_session in device_sessions.filter(revoked_at=None).select_related("user"):
        device_session.revoked_at = timezone.now()
        device_session.save(update_fields=["revoked_at"])
        audit_administration(
            administrator=administrator,
            action=AuditAction.SESSION_REVOKED,
            detail=f"Signed out a device of user “{device_session.user}”",
        )


@transaction.atomic
def reset_totp(*, administrator: User, user: User) -> None:
    """Delete the authenticators of `user` and revoke their device sessions, since a lost phone can hold both."""
    delete_authenticators(user=user)
    revoke_device_sessions(administrator=administrator, device_sessions=user.device_sessions.all())


def audit_administration(
    *,
    administrator: User,
    detail: str,
    action: AuditAction = AuditAction.ADMINISTRATION_CHANGED,
) -> None:
    create_audit_event(
        user_id=administrator.id,
        organisation_id=administrator.organisation_id,
        action=action,
        detail=detail,
    )
