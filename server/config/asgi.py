"""Serves Django's WSGI application from a fixed thread pool, and WebSockets through Channels.

Django's own ASGI handler starts a thread per request, so a burst would exhaust the database pool.
"""

import gc
import logging
import os
import sys
from importlib import import_module
from typing import cast

from a2wsgi import WSGIMiddleware
from a2wsgi.wsgi_typing import Environ, IterableChunks, StartResponse, WSGIApp
from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.core.wsgi import get_wsgi_application
from uvicorn.config import STARTUP_FAILURE

from tagtrail.core.buffered_wsgi import BufferedWSGIAdapter
from tagtrail.core.change_listener import ChangeListener
from tagtrail.core.content_type import require_valid_content_type
from tagtrail.core.write_priority import write_priority
from tagtrail.sync.long_poll import LongPollMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

try:
    # a2wsgi and django-stubs declare different types for the same WSGI environ.
    wsgi_application = cast(WSGIApp, require_valid_content_type(get_wsgi_application()))
except ImproperlyConfigured as error:
    logging.getLogger(__name__).critical("%s", error)
    # After any other exit status, `uvicorn --workers` restarts the worker without end.
    sys.exit(STARTUP_FAILURE)

# This module imports models, which requires the django.setup() call in get_wsgi_application.
from tagtrail.console.live.routing import create_websocket_application


def serve_long_poll(environ: Environ, start_response: StartResponse) -> IterableChunks:
    write_priority.wait_for_commit()
    return wsgi_application(environ, start_response)


listener = ChangeListener()
http_application = WSGIMiddleware(wsgi_application, workers=settings.REQUEST_THREAD_COUNT)
application = LongPollMiddleware(
    application=ProtocolTypeRouter(
        {"http": http_application, "lifespan": http_application, "websocket": create_websocket_application(listener)}
    ),
    long_poll_application=BufferedWSGIAdapter(serve_long_poll, thread_count=settings.LONG_POLL_THREAD_COUNT),
    listener=listener,
)

# Otherwise a worker's first requests would all wait for these imports.
import_module(settings.ROOT_URLCONF)
import_module("rest_framework_simplejwt.state")

# A garbage collection stops every thread. The imported objects are exempted, and the default threshold of 700
# allocations would scan the live objects of one batch or feed page many times.
gc.freeze()
gc.set_threshold(10_000)
