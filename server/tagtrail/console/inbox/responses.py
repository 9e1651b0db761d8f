from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django_htmx.http import reswap, retarget, trigger_client_event

NO_LONGER_COMING_MESSAGE = "This patient is no longer coming to your facility."


def render_outcome(request: HttpRequest, message: str, *, is_success: bool) -> HttpResponse:
    """Show `message` in the page's notice, which closes the dialog, and refresh the lists."""
    response = render(request, "console/inbox/outcome.html", {"message": message, "is_success": is_success})
    return trigger_client_event(reswap(retarget(response, "#inbox-outcome"), "innerHTML"), "refresh")
