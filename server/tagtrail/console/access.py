"""Decides who may open each console page. Selectors decide which rows the page shows."""

from collections.abc import Callable
from functools import wraps
from typing import Any, cast

from django.contrib.auth.views import redirect_to_login
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponseBase
from django_htmx.http import HttpResponseClientRedirect
from django_htmx.middleware import HtmxDetails

from tagtrail.accounts.groups import ConsoleGroup, is_in_group
from tagtrail.accounts.idle import allow_idle_session
from tagtrail.accounts.models import Role, User

View = Callable[..., HttpResponseBase]
AccessPredicate = Callable[[User], bool]


class ConsoleRequest(HttpRequest):
    user: User
    htmx: HtmxDetails
    is_idle: bool


def is_supervisor(user: User) -> bool:
    return Role.SUPERVISOR in user.roles


def is_receiver(user: User) -> bool:
    return Role.RECEIVER in user.roles and user.facility_id is not None


def can_open_records(user: User) -> bool:
    return is_supervisor(user) or is_receiver(user)


def can_search(user: User) -> bool:
    return is_in_group(user, ConsoleGroup.REUNIFICATION)


def can_audit(user: User) -> bool:
    return is_in_group(user, ConsoleGroup.PRIVACY_OFFICER)


def is_administrator(user: User) -> bool:
    return is_in_group(user, ConsoleGroup.ADMINISTRATOR)


def require_console_access(predicate: AccessPredicate, allow_idle: bool = False) -> Callable[[View], View]:
    """Redirect an anonymous request to the login page, and answer 403 unless `predicate` accepts the user.

    A view with `allow_idle` must omit identifying details while `request.is_idle` is true.
    """

    def decorate_view(view: View) -> View:
        @wraps(view)
        def check_access(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
            if not request.user.is_authenticated:
                return _build_login_redirect(cast(ConsoleRequest, request))
            if not predicate(request.user):
                raise PermissionDenied
            return view(request, *args, **kwargs)

        return allow_idle_session(check_access) if allow_idle else check_access

    return decorate_view


def _build_login_redirect(request: ConsoleRequest) -> HttpResponseBase:
    if not request.htmx:
        return redirect_to_login(request.get_full_path())
    # htmx would follow a 302 and swap the login page into its target.
    return HttpResponseClientRedirect(redirect_to_login(request.htmx.current_url_abs_path or "/").url)
