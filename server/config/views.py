from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.defaults import page_not_found
from rest_framework.exceptions import NotFound

from tagtrail.core.exception_handler import build_error_body


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    """Answer an unmatched path with a page for a browser, and in the API's error format otherwise."""
    if request.get_preferred_type(["application/json", "text/html"]) == "text/html":
        return page_not_found(request, exception)
    return JsonResponse(build_error_body(NotFound()), status=NotFound.status_code)
