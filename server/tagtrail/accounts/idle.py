"""The idle timeout and the absolute lifetime of a browser session."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any, TypeVar

from django.conf import settings
from django.contrib.auth.models import AnonymousUser
from django.contrib.sessions.backends.base import SessionBase
from django.http import HttpRequest
from django.utils import timezone
from django.utils.deprecation import MiddlewareMixin

from tagtrail.accounts.services import end_browser_session

IDLE_TIMEOUT = timedelta(minutes=15)
BACKGROUND_HEADER = "X-Background-Refresh"
LAST_ACTIVITY_SESSION_KEY = "last_activity_at"
SIGNED_IN_SESSION_KEY = "signed_in_at"
SESSION_PATH_PREFIXES = ("/accounts/", "/admin/", "/console/")

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


def record_sign_in(session: SessionBase) -> None:
    session[SIGNED_IN_SESSION_KEY] = timezone.now().timestamp()
    record_activity(session)


def record_activity(session: SessionBase) -> None:
    session[LAST_ACTIVITY_SESSION_KEY] = timezone.now().timestamp()


def is_session_idle(session: SessionBase) -> bool:
    return _get_elapsed_time(session, LAST_ACTIVITY_SESSION_KEY) >= IDLE_TIMEOUT


def is_session_expired(session: SessionBase) -> bool:
    # Django measures SESSION_COOKIE_AGE from the last save, which each activity postpones.
    return _get_elapsed_time(session, SIGNED_IN_SESSION_KEY) >= timedelta(seconds=settings.SESSION_COOKIE_AGE)


def _get_elapsed_time(session: SessionBase, key: str) -> timedelta:
    return timedelta(seconds=timezone.now().timestamp() - session.get(key, 0))


def is_background_request(request: HttpRequest) -> bool:
    return request.headers.get(BACKGROUND_HEADER) == "1"


def allow_idle_session(view: ViewT) -> ViewT:
    """Admit an idle session's GET and background requests. `view` must not write, and must check request.is_idle."""
    view.allows_idle_session = True  # type: ignore[attr-defined]
    return view


class IdleSessionMiddleware(MiddlewareMixin):
    """Sets request.is_idle, and makes an idle session anonymous to each view that does not allow it.

    The session itself stays, so that the board and the inbox keep alerting while another tab shows the login page.
    """

    def process_view(self, request: HttpRequest, view: Callable[..., Any], *view_arguments: Any) -> None:
        if not request.path_info.startswith(SESSION_PATH_PREFIXES):
            return
        if request.user.is_authenticated and is_session_expired(request.session):
            end_browser_session(request)

        is_idle = request.user.is_authenticated and is_session_idle(request.session)
        request.is_idle = is_idle  # type: ignore[attr-defined]
        is_background = is_background_request(request)
        if is_idle:
            is_read = request.method == "GET" or is_background
            if not (is_read and getattr(view, "allows_idle_session", False)):
                request.user = AnonymousUser()
        elif request.user.is_authenticated and not is_background:
            record_activity(request.session)
