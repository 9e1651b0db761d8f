"""Serves Django's WSGI application from a fixed thread pool.

Django's own ASGI handler starts a thread per request, so a burst would exhaust the database pool.
"""

import os
from typing import cast

from a2wsgi import WSGIMiddleware
from a2wsgi.wsgi_typing import WSGIApp
from django.conf import settings
from django.core.wsgi import get_wsgi_application

from tagtrail.sync.long_poll import LongPollMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# a2wsgi and django-stubs declare different types for the same WSGI environ.
wsgi_application = cast(WSGIApp, get_wsgi_application())
application = LongPollMiddleware(
    application=WSGIMiddleware(wsgi_application, workers=settings.REQUEST_THREAD_COUNT),
    long_poll_application=WSGIMiddleware(wsgi_application, workers=settings.LONG_POLL_THREAD_COUNT),
)
