import secrets
from datetime import timedelta
from typing import TypedDict

from django.contrib.auth import get_user, logout
from django.contrib.sessions.backends.db import SessionStore
from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from tagtrail.accounts.exceptions import DeviceRevoked, InvalidGrant
from tagtrail.accounts.models import AuthorizationCode, DeviceSession, User
from tagtrail.accounts.selectors import get_active_device_session, is_erasure_required, is_sign_in_valid
from tagtrail.accounts.tokens import compute_s256_digest, encode_token
from tagtrail.audit.models import AuditAction
from tagtrail.audit.services import create_audit_event

AUTHORIZATION_CODE_LIFETIME = timedelta(seconds=60)
# A session outlives its tokens, so that an administrator can still revoke a device that is reported lost later.
DEVICE_SESSION_RETENTION_PERIOD = timedelta(days=90)


class TokenResponse(TypedDict):
    access_token: str
    refresh_token: str
    token_type: str
    expires_in: int


def create_authorization_code(*, user: User, code_challenge: str, redirect_uri: str) -> str:
    code = secrets.token_urlsafe(32)
    AuthorizationCode.objects.create(
        code_hash=compute_s256_digest(code),
        user=user,
        auth_hash=user.get_session_auth_hash(),
        code_challenge=code_challenge,
        redirect_uri=redirect_uri,
        expires_at=timezone.now() + AUTHORIZATION_CODE_LIFETIME,
    )
    return code


def exchange_authorization_code(*, code: str, code_verifier: str, redirect_uri: str) -> TokenResponse:
    """Start a device session. A refused exchange also consumes `code`."""
    authorization = _consume_authorization_code(code)
    if not constant_time_compare(compute_s256_digest(code_verifier), authorization.code_challenge):
        raise InvalidGrant("code_verifier does not match code_challenge.")
    if redirect_uri != authorization.redirect_uri:
        raise InvalidGrant("redirect_uri differs from that of the authorization request.")
    if not is_sign_in_valid(user=authorization.user, auth_hash=authorization.auth_hash):
        raise InvalidGrant("The user was deactivated or the password changed after code was issued.")

    return issue_tokens(device_session=create_device_session(user=authorization.user))


@transaction.atomic
def _consume_authorization_code(code: str) -> AuthorizationCode:
    matching_codes = AuthorizationCode.objects.filter(pk=compute_s256_digest(code), expires_at__gt=timezone.now())
    authorization = matching_codes.select_for_update().first()
    if authorization is None:
        raise InvalidGrant("code is unknown, expired or already used.")
    authorization.delete()
    return authorization


def create_device_session(*, user: User) -> DeviceSession:
    return DeviceSession.objects.create(user=user, auth_hash=user.get_session_auth_hash())


@transaction.atomic
def revoke_device_session(*, device_session: DeviceSession) -> None:
    row_count = DeviceSession.objects.filter(id=device_session.id, revoked_at=None).update(revoked_at=timezone.now())
    if row_count:
        create_account_audit_event(user=device_session.user, action=AuditAction.SIGNED_OUT)


def end_browser_session(request: HttpRequest) -> None:
    # request.user is anonymous in an idle session.
    user = get_user(request)
    if user.is_authenticated:
        create_account_audit_event(user=user, action=AuditAction.SIGNED_OUT)
    logout(request)


def issue_tokens(*, device_session: DeviceSession) -> TokenResponse:
    return _build_token_response(device_session, encode_token(RefreshToken, device_session))


def refresh_access_token(*, refresh_token: str) -> TokenResponse:
    """Issue a new access token. `refresh_token` does not rotate, because a lost response would sign the user out."""
    device_session = get_active_device_session(token_class=RefreshToken, encoded_token=refresh_token)
    if device_session is None:
        if is_erasure_required(refresh_token=refresh_token):
            raise DeviceRevoked
        raise InvalidGrant("refresh_token is invalid or expired, or its device session has ended.")
    return _build_token_response(device_session, refresh_token)


def _build_token_response(device_session: DeviceSession, refresh_token: str) -> TokenResponse:
    return {
        "access_token": encode_token(AccessToken, device_session),
        "refresh_token": refresh_token,
        "token_type": "Bearer",
        "expires_in": int(AccessToken.lifetime.total_seconds()),
    }


def delete_expired_credentials() -> None:
    """Delete the authorization codes, device sessions and browser sessions that can no longer be used."""
    now = timezone.now()
    AuthorizationCode.objects.filter(expires_at__lte=now).delete()
    # A revoked device can reconnect at any time, and learns from its session that it must erase its data.
    DeviceSession.objects.filter(created_at__lt=now - DEVICE_SESSION_RETENTION_PERIOD, requires_erasure=False).delete()
    SessionStore.clear_expired()


def create_account_audit_event(*, user: User | None, action: AuditAction) -> None:
    create_audit_event(
        user_id=user.id if user else None,
        organisation_id=user.organisation_id if user else None,
        action=action,
    )
