"""Validates Content-Type ahead of Django, which parses it before any middleware or error handler runs."""

import json
import re
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

# Django's parser takes quadratic time in the length of the header.
MAX_CONTENT_TYPE_LENGTH = 256
# Both forms name a Python codec, and some codecs raise LookupError or produce unpaired surrogates.
OTHER_CHARSET_PATTERN = re.compile(r"""\*|charset\s*=(?!\s*"?utf-8"?\s*(;|$))""", re.IGNORECASE)
ERROR_MESSAGE = f"Content-Type must have at most {MAX_CONTENT_TYPE_LENGTH} characters and no charset other than utf-8."


def require_valid_content_type(application: WSGIApplication) -> WSGIApplication:
    def call_application(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        content_type = environ.get("CONTENT_TYPE", "")
        if len(content_type) > MAX_CONTENT_TYPE_LENGTH or OTHER_CHARSET_PATTERN.search(content_type):
            start_response("400 Bad Request", [("Content-Type", "application/json")])
            return [json.dumps({"code": "parse_error", "message": ERROR_MESSAGE}).encode()]
        return application(environ, start_response)

    return call_application
