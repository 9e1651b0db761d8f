from typing import Any

from allauth.mfa.signals import authentication_failed
from django.contrib.auth.signals import user_logged_in
from django.dispatch import receiver
from django.http import HttpRequest

from tagtrail.accounts.idle import record_sign_in
from tagtrail.accounts.models import User
from tagtrail.accounts.services import create_account_audit_event
from tagtrail.audit.models import AuditAction


@receiver(user_logged_in)
def start_session_timeouts(request: HttpRequest, **kwargs: Any) -> None:
    record_sign_in(request.session)


@receiver(authentication_failed)
def audit_incorrect_code(user: User, **kwargs: Any) -> None:
    create_account_audit_event(user=user, action=AuditAction.SIGN_IN_FAILED)
