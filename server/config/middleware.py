from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware
from django.utils.cache import patch_vary_headers
from django.utils.deprecation import MiddlewareMixin
from rest_framework.response import Response as ApiResponse
from zlib_ng import gzip_ng

MIN_COMPRESSED_BYTES = 200


class NoStoreMiddleware(MiddlewareMixin):
    """Keeps responses out of proxy caches and the phone's unencrypted HTTP cache."""

    def process_response(self, request: HttpRequest, response: HttpResponseBase) -> HttpResponseBase:
        response["Cache-Control"] = "no-store"
        return response


class TextGZipMiddleware(GZipMiddleware):
    def process_response(self, request: HttpRequest, response: HttpResponseBase) -> HttpResponseBase:
        # Photos do not shrink, and a gzipped stream has no Content-Length.
        if response.get("Content-Type") == "image/jpeg":
            return response
        if isinstance(response, ApiResponse) and "gzip" in request.headers.get("Accept-Encoding", ""):
            return _compress_api_response(response)
        return super().process_response(request, response)


def _compress_api_response(response: ApiResponse) -> ApiResponse:
    """Use zlib-ng, which takes a third of zlib's time on a feed page.

    Django's random padding against BREACH is not needed, because no browser adds a bearer token to a request.
    """
    if len(response.content) >= MIN_COMPRESSED_BYTES:
        response.content = gzip_ng.compress(response.content, compresslevel=6)
        response["Content-Encoding"] = "gzip"
        response["Content-Length"] = len(response.content)
        patch_vary_headers(response, ["Accept-Encoding"])
    return response
