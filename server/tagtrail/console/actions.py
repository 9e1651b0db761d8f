"""Reports the outcome of a write on a page that includes partials/actions.html."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import wraps
from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django_htmx.http import reswap, retarget, trigger_client_event

from tagtrail.incidents.exceptions import IncidentClosed
from tagtrail.records.exceptions import StaleStatus


class StaleAction(Exception):
    """The page was out of date. The message is shown to the user."""


def render_outcome(request: HttpRequest, message: str, *, is_success: bool) -> HttpResponse:
    """Show `message` in the page's notice, which closes the dialog, and refresh the live regions."""
    response = render(request, "console/partials/outcome.html", {"message": message, "is_success": is_success})
    return trigger_client_event(reswap(retarget(response, "#action-outcome"), "innerHTML"), "refresh")


@contextmanager
def translate_refusal() -> Iterator[None]:
    try:
        yield
    except StaleStatus as error:
        raise StaleAction("The status of this patient has changed.") from error
    except IncidentClosed as error:
        raise StaleAction("The incident is closed.") from error


def report_refusal(view: Callable[..., HttpResponse]) -> Callable[..., HttpResponse]:
    @wraps(view)
    def call_view(request: HttpRequest, **kwargs: Any) -> HttpResponse:
        try:
            with translate_refusal():
                return view(request, **kwargs)
        except StaleAction as error:
            return render_outcome(request, f"Not saved. {error}", is_success=False)

    return call_view
