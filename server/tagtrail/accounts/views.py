from typing import cast

from allauth.account.utils import get_next_redirect_url
from allauth.mfa.utils import is_mfa_enabled
from django.contrib.auth.decorators import login_required
from django.contrib.auth.views import redirect_to_login
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views.decorators.http import require_POST, require_safe

from tagtrail.accounts.models import User
from tagtrail.accounts.services import end_browser_session
from tagtrail.accounts.totp.selectors import get_unused_recovery_codes


@require_POST
def sign_out(request: HttpRequest) -> HttpResponse:
    """End the session or the pending login. The login page keeps `next`, which can be the app's request."""
    end_browser_session(request)
    next_url = get_next_redirect_url(request)
    return redirect_to_login(next_url) if next_url else redirect("account_login")


@require_safe
@login_required
def show_security(request: HttpRequest) -> HttpResponse:
    user = cast(User, request.user)
    context = {"is_enrolled": is_mfa_enabled(user), "recovery_code_count": len(get_unused_recovery_codes(user))}
    return render(request, "account/security.html", context)
