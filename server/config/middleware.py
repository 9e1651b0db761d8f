from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware
from django.utils.deprecation import MiddlewareMixin


class NoStoreMiddleware(MiddlewareMixin):
    """Keeps responses out of proxy caches and the phone's unencrypted HTTP cache."""

    def process_response(self, request: HttpRequest, response: HttpResponseBase) -> HttpResponseBase:
        response["Cache-Control"] = "no-store"
        return response


class TextGZipMiddleware(GZipMiddleware):
    """Skips photos: they do not shrink, and a gzipped stream has no Content-Length."""

    def process_response(self, request: HttpRequest, response: HttpResponseBase) -> HttpResponseBase:
        if response.get("Content-Type") == "image/jpeg":
            return response
        return super().process_response(request, response)
