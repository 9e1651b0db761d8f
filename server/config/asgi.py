"""Serves Django's WSGI application from a fixed thread pool.

Django's own ASGI handler starts a thread per request, so a burst would exhaust the database pool.
"""

import os

from a2wsgi import WSGIMiddleware
from django.conf import settings
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# a2wsgi and django-stubs declare different types for the same WSGI environ.
application = WSGIMiddleware(get_wsgi_application(), workers=settings.REQUEST_THREAD_COUNT)  # type: ignore[arg-type]
