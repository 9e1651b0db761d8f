from uuid import UUID

from django.db import DEFAULT_DB_ALIAS
from django.db.models import F, Q
from django.utils.crypto import constant_time_compare
from rest_framework_simplejwt.tokens import Token

from tagtrail.accounts.models import DeviceSession, User
from tagtrail.accounts.tokens import decode_session_id, decode_unverified_session_id
from tagtrail.core.compiled_query import CompiledQuery, Parameter

# The lookups share one join. A second `filter` call would add its own, which matches any session of the user.
SESSION_USER_QUERY = CompiledQuery(
    User.objects.filter(device_sessions=Parameter("session_id"), device_sessions__revoked_at=None).annotate(
        session_auth_hash=F("device_sessions__auth_hash")
    )
)


def get_active_device_session(*, token_class: type[Token], encoded_token: str) -> DeviceSession | None:
    """Return the token's session with its user, in one query, or None if it has ended."""
    session_id = decode_session_id(token_class, encoded_token)
    if session_id is None:
        return None
    user = SESSION_USER_QUERY.fetch_instance(session_id=session_id)
    if user is None or not is_sign_in_valid(user=user, auth_hash=user.session_auth_hash):
        return None
    # The other fields are deferred.
    session = DeviceSession.from_db(DEFAULT_DB_ALIAS, ["id", "user_id"], [UUID(session_id), user.id])
    session.user = user
    return session


def is_erasure_required(*, refresh_token: str) -> bool:
    """Return whether an administrator revoked the token's session or deactivated its user.

    A lost device can reconnect after `refresh_token` expired or the signing key changed, so only its random
    session id identifies it.
    """
    sessions = DeviceSession.objects.filter(Q(requires_erasure=True) | Q(user__is_active=False))
    session_id = decode_unverified_session_id(refresh_token)
    return session_id is not None and sessions.filter(id=session_id).exists()


def is_sign_in_valid(*, user: User, auth_hash: str) -> bool:
    """Return whether `user` is active and still has the password from which `auth_hash` was derived."""
    return user.is_active and constant_time_compare(auth_hash, user.get_session_auth_hash())


def get_user_by_login(login: str) -> User | None:
    return User.objects.filter(Q(username__iexact=login) | Q(email__iexact=login)).first()


def can_use_password(user: User) -> bool:
    return user.is_active and not user.organisation.uses_oidc


def can_change_password(user: User) -> bool:
    return can_use_password(user) and user.has_usable_password()
