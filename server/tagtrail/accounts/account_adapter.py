from typing import Any

from allauth.account.adapter import DefaultAccountAdapter
from django.http import HttpRequest, HttpResponse

from tagtrail.accounts.invitations import build_password_setup_url
from tagtrail.accounts.selectors import get_user_by_login
from tagtrail.accounts.services import create_account_audit_event, end_browser_session
from tagtrail.audit.models import AuditAction
from tagtrail.core.mail import send_templated_email

# Browser session key of the URL for which the user entered their credentials.
LOGIN_TARGET_SESSION_KEY = "login_target"
THROTTLED_MESSAGE = "Too many failed attempts. Wait 5 minutes, then try again."


class AccountAdapter(DefaultAccountAdapter):
    error_messages = {
        **DefaultAccountAdapter.error_messages,
        "email_password_mismatch": "The email or password is not correct.",
        "username_password_mismatch": "The username or password is not correct.",
        "too_many_login_attempts": THROTTLED_MESSAGE,
        "rate_limited": THROTTLED_MESSAGE,
        "enter_current_password": "That is not your current password.",
    }

    def is_open_for_signup(self, request: HttpRequest) -> bool:
        return False

    def get_login_stages(self) -> list[str]:
        return ["tagtrail.accounts.totp.stages.CodeStage", "tagtrail.accounts.totp.stages.EnrolmentStage"]

    def add_message(self, *args: Any, **kwargs: Any) -> None:
        """Drop allauth's messages, such as "Successfully signed in". Each page states its own result."""

    def authenticate(self, request: HttpRequest, **credentials: Any) -> Any:
        user: Any = super().authenticate(request, **credentials)
        return None if user and user.organisation.uses_oidc else user

    def send_password_reset_mail(self, user: Any, email: str, context: dict[str, Any]) -> None:
        send_templated_email(
            recipient=user.email,
            subject="Reset your Tagtrail password",
            template_name="password_reset",
            context={
                "action_label": "Choose a password",
                "action_url": build_password_setup_url(user),
                "username": user.username,
            },
        )

    def post_login(self, request: HttpRequest, user: Any, **kwargs: Any) -> HttpResponse:
        create_account_audit_event(user=user, action=AuditAction.SIGNED_IN)
        request.session[LOGIN_TARGET_SESSION_KEY] = kwargs["redirect_url"]
        return super().post_login(request, user, **kwargs)

    def logout(self, request: HttpRequest) -> None:
        end_browser_session(request)

    def authentication_failed(self, request: HttpRequest, **credentials: Any) -> None:
        user = get_user_by_login(credentials["username"])
        create_account_audit_event(user=user, action=AuditAction.SIGN_IN_FAILED)

    def respond_user_inactive(self, request: HttpRequest, user: Any) -> HttpResponse:
        create_account_audit_event(user=user, action=AuditAction.SIGN_IN_FAILED)
        return super().respond_user_inactive(request, user)
