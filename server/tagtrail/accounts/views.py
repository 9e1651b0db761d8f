from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.views.decorators.http import require_POST

from tagtrail.accounts.services import end_browser_session


@require_POST
def sign_out(request: HttpRequest) -> HttpResponse:
    end_browser_session(request)
    return redirect("account_login")
