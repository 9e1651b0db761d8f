from django.http import HttpRequest, HttpResponse, JsonResponse
from django.template.loader import render_to_string
from django.utils.deprecation import MiddlewareMixin
from rest_framework.exceptions import APIException, ParseError

from tagtrail.core.exception_handler import build_error_body
from tagtrail.core.exceptions import HeadersTooLarge, PayloadTooLarge, UrlTooLong
from tagtrail.core.limits import MAX_HEADER_BYTES, MAX_PHOTO_REQUEST_BYTES, MAX_URL_LENGTH


class RequestLimitMiddleware(MiddlewareMixin):
    """Refuses a request that no view accepts, before its body is read or its session is loaded."""

    def process_request(self, request: HttpRequest) -> HttpResponse | None:
        try:
            _validate_request(request)
        except APIException as error:
            if request.headers.get("Accept", "").startswith("text/html"):
                return HttpResponse(render_to_string("400.html"), status=error.status_code)
            return JsonResponse(build_error_body(error), status=error.status_code)
        return None


def _validate_request(request: HttpRequest) -> None:
    query_string = request.META.get("QUERY_STRING", "")
    if len(request.path) + len(query_string) > MAX_URL_LENGTH:
        raise UrlTooLong
    if "\x00" in request.path or "%00" in query_string:
        raise ParseError("The URL contains NUL.")
    if sum(len(name) + len(str(value)) for name, value in request.headers.items()) > MAX_HEADER_BYTES:
        raise HeadersTooLarge
    # Django never reads past Content-Length, but would write a multipart file of any size to disk.
    if int(request.headers.get("Content-Length") or 0) > MAX_PHOTO_REQUEST_BYTES:
        raise PayloadTooLarge(f"The body exceeds {MAX_PHOTO_REQUEST_BYTES} bytes.")
