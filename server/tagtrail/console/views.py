from django.http import HttpResponse, JsonResponse
from django.shortcuts import redirect, render
from django.views.decorators.http import require_safe

from tagtrail.console.access import ConsoleRequest, require_console_access
from tagtrail.console.navigation import get_allowed_sections


@require_console_access(lambda user: True)
@require_safe
def show_home(request: ConsoleRequest) -> HttpResponse:
    sections = get_allowed_sections(request.user)
    return redirect(sections[0].url) if sections else render(request, "console/home.html")


@require_console_access(lambda user: True, allow_idle=True)
@require_safe
def get_session_state(request: ConsoleRequest) -> HttpResponse:
    return JsonResponse({"userId": request.user.id, "isIdle": request.is_idle})
