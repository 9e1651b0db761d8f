from typing import Any

from allauth.account.adapter import DefaultAccountAdapter
from django.http import HttpRequest, HttpResponse

from tagtrail.accounts.selectors import get_user_by_login
from tagtrail.accounts.services import create_account_audit_event
from tagtrail.audit.models import AuditAction

# Browser session key of the URL for which the user entered their credentials.
LOGIN_TARGET_SESSION_KEY = "login_target"


class AccountAdapter(DefaultAccountAdapter):
    error_messages = {
        **DefaultAccountAdapter.error_messages,
        "email_password_mismatch": "The email or password is not correct.",
        "username_password_mismatch": "The username or password is not correct.",
        "too_many_login_attempts": "Too many failed attempts. Wait 5 minutes, then try again.",
    }

    def is_open_for_signup(self, request: HttpRequest) -> bool:
        return False

    def post_login(self, request: HttpRequest, user: Any, **kwargs: Any) -> HttpResponse:
        create_account_audit_event(user=user, action=AuditAction.SIGNED_IN)
        request.session[LOGIN_TARGET_SESSION_KEY] = kwargs["redirect_url"]
        return super().post_login(request, user, **kwargs)

    def authentication_failed(self, request: HttpRequest, **credentials: Any) -> None:
        user = get_user_by_login(credentials["username"])
        create_account_audit_event(user=user, action=AuditAction.SIGN_IN_FAILED)

    def respond_user_inactive(self, request: HttpRequest, user: Any) -> HttpResponse:
        create_account_audit_event(user=user, action=AuditAction.SIGN_IN_FAILED)
        return super().respond_user_inactive(request, user)
