"""Sign-in through an organisation's own OpenID Connect provider, whose provider id is the organisation's id."""

import logging
from datetime import timedelta
from http import HTTPStatus
from typing import Any, NoReturn
from uuid import UUID

from allauth.core.exceptions import ImmediateHttpResponse
from allauth.socialaccount.adapter import DefaultSocialAccountAdapter, get_adapter
from allauth.socialaccount.models import SocialApp, SocialLogin
from allauth.socialaccount.providers.base.constants import AuthError, AuthProcess
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import timezone

from tagtrail.accounts.models import User
from tagtrail.accounts.services import create_account_audit_event
from tagtrail.audit.models import AuditAction
from tagtrail.audit.services import create_audit_event
from tagtrail.organisations.models import Organisation, SignInMethod

logger = logging.getLogger(__name__)

# Allows for a consent page and for clock skew between the provider and this server.
MAX_AUTHENTICATION_AGE = timedelta(minutes=5)


class OIDCAdapter(DefaultSocialAccountAdapter):
    def list_apps(self, request: HttpRequest, provider: Any = None, client_id: str | None = None) -> list[SocialApp]:
        organisations = Organisation.objects.filter(id=provider, sign_in_method=SignInMethod.OIDC)
        return [_build_social_app(organisation) for organisation in organisations]

    def pre_social_login(self, request: HttpRequest, sociallogin: SocialLogin) -> None:
        """Match the user at each sign-in. A stored link would outlive a change of email or provider."""
        organisation_id = UUID(sociallogin.account.provider)
        next_url = sociallogin.get_redirect_url(request)
        verified_emails = [address.email.lower() for address in sociallogin.email_addresses if address.verified]
        user = User.objects.filter(organisation_id=organisation_id, email__in=verified_emails).first()
        if user is None:
            create_audit_event(user_id=None, organisation_id=organisation_id, action=AuditAction.SIGN_IN_FAILED)
            _refuse_sign_in(request, reason="unknown_user" if verified_emails else "unverified", next_url=next_url)
        if not _is_authentication_recent(sociallogin):
            create_account_audit_event(user=user, action=AuditAction.SIGN_IN_FAILED)
            _refuse_sign_in(request, reason="stale", next_url=next_url)
        sociallogin.user = user

    def on_authentication_error(
        self,
        request: HttpRequest,
        provider: Any,
        error: str | None = None,
        exception: Exception | None = None,
        extra_context: Any = None,
    ) -> None:
        logger.warning("OpenID Connect error %s for organisation %s", error, provider.sub_id, exc_info=exception)
        state = extra_context.get("state") or {}
        reason = "cancelled" if error == AuthError.CANCELLED else "provider_error"
        _refuse_sign_in(request, reason=reason, next_url=state.get("next") or request.POST.get("next"))


def redirect_to_provider(request: HttpRequest, *, organisation: Organisation, next_url: str | None) -> HttpResponse:
    provider = get_adapter().get_provider(request, organisation.id)
    try:
        response: HttpResponse = provider.redirect(request, AuthProcess.LOGIN, next_url=next_url)
    except (AttributeError, KeyError):
        # allauth reads any JSON response as a discovery document without validating it.
        logger.warning("Invalid OpenID Connect discovery document for organisation %s", organisation.id, exc_info=True)
        _refuse_sign_in(request, reason="provider_error", next_url=next_url)
    return response


def _build_social_app(organisation: Organisation) -> SocialApp:
    return SocialApp(
        provider="openid_connect",
        provider_id=str(organisation.id),
        name=organisation.name,
        client_id=organisation.oidc_client_id,
        secret=organisation.get_oidc_client_secret(),
        settings={
            "server_url": organisation.oidc_server_url.rstrip("/"),
            "oauth_pkce_enabled": True,
            # Phones are shared, so the provider must not reuse its session. max_age makes it return auth_time.
            "auth_params": {"prompt": "login", "max_age": "0"},
        },
    )


def _is_authentication_recent(sociallogin: SocialLogin) -> bool:
    auth_time: float = sociallogin.account.extra_data.get("id_token", {}).get("auth_time", 0)
    return auth_time >= (timezone.now() - MAX_AUTHENTICATION_AGE).timestamp()


def _refuse_sign_in(request: HttpRequest, *, reason: str, next_url: str | None) -> NoReturn:
    context = {"reason": reason, "next_url": next_url}
    raise ImmediateHttpResponse(
        render(request, "socialaccount/authentication_error.html", context, status=HTTPStatus.UNAUTHORIZED)
    )
