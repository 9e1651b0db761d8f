"""Settings from environment variables. Every default is the production value. docs/deployment.md lists them."""

import os
from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
from corsheaders.defaults import default_headers
from csp.constants import NONE, SELF
from environ import Env

from config.environment import (
    read_email_address,
    read_public_url,
    read_required,
    read_url,
    split_list,
    validate_secret_key,
)
from config.sign_in_settings import *  # noqa: F403
from tagtrail.core.limits import MAX_PHOTO_REQUEST_BYTES

# Makes Django's generic classes subscriptable at run time, as their type stubs declare.
django_stubs_ext.monkeypatch()

env = Env()
BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = validate_secret_key("SECRET_KEY", read_required("SECRET_KEY"))
SECRET_KEY_FALLBACKS = [
    validate_secret_key("SECRET_KEY_FALLBACKS", key) for key in split_list(os.environ.get("SECRET_KEY_FALLBACKS", ""))
]
ALLOWED_HOSTS = split_list(read_required("ALLOWED_HOSTS"))
# env.bool would read an empty or misspelt value as false.
HTTPS_ONLY = env("HTTPS_ONLY", default="true").lower() != "false"
PUBLIC_URL = read_public_url(allowed_hosts=ALLOWED_HOSTS, https_only=HTTPS_ONLY)
DEBUG = env.bool("DEBUG", default=False)

INSTALLED_APPS = [
    "django.contrib.admin.apps.SimpleAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.humanize",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "allauth",
    "allauth.account",
    "allauth.mfa",
    "allauth.socialaccount",
    "allauth.socialaccount.providers.openid_connect",
    "corsheaders",
    "django_htmx",
    "drf_spectacular",
    "pgtrigger",
    "tagtrail.core",
    "tagtrail.organisations",
    "tagtrail.audit",
    "tagtrail.accounts",
    "tagtrail.incidents",
    "tagtrail.records",
    "tagtrail.sync",
    "tagtrail.reports",
    "tagtrail.console",
    "tagtrail.administration",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "tagtrail.core.middleware.RequestLimitMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "config.middleware.TextGZipMiddleware",
    "config.middleware.NoStoreMiddleware",
    "csp.middleware.CSPMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "allauth.account.middleware.AccountMiddleware",
    "django_htmx.middleware.HtmxMiddleware",
    "tagtrail.accounts.idle.IdleSessionMiddleware",
    "tagtrail.console.middleware.TimeZoneMiddleware",
]

ROOT_URLCONF = "config.urls"
TIME_ZONE = "UTC"

# Database

# Request threads per worker process. The pool has a connection for each, so a burst queues for a thread
# and never reaches the pool's timeout.
REQUEST_THREAD_COUNT = 8
LONG_POLL_THREAD_COUNT = 2
# Channels runs every WebSocket access check on one thread.
WEBSOCKET_THREAD_COUNT = 1
FEED_PREFETCH_THREAD_COUNT = 1

# Equals the app's request timeout, after which nobody reads the response.
DATABASE_TIMEOUT_SECONDS = 10

DATABASES = {"default": env.db_url_config(read_url("DATABASE_URL", ["postgres", "postgresql"]))}
DATABASES["default"]["ENGINE"] = "config.database_backend"
DATABASES["default"].setdefault("OPTIONS", {}).setdefault("connect_timeout", DATABASE_TIMEOUT_SECONDS)
DATABASES["default"]["OPTIONS"]["pool"] = {
    "min_size": 2,
    "max_size": REQUEST_THREAD_COUNT + LONG_POLL_THREAD_COUNT + WEBSOCKET_THREAD_COUNT + FEED_PREFETCH_THREAD_COUNT,
    "timeout": DATABASE_TIMEOUT_SECONDS,
    # Restarts the reconnection backoff, which by default grows to 128 s between attempts.
    "reconnect_timeout": DATABASE_TIMEOUT_SECONDS,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Holds allauth's rate limit counters, which must be shared by all workers and survive a Redis outage.
# Culling at the default MAX_ENTRIES of 300 would reset active counters.
CACHES = {
    "default": {
        "BACKEND": "config.cache_backend.LockWaitingCache",
        "LOCATION": "django_cache",
        "OPTIONS": {"MAX_ENTRIES": 100_000},
    }
}

# Change events and jobs

REDIS_URL = read_url("REDIS_URL", ["redis", "rediss"])
# Separates deployments that share a Redis server. Pub/sub ignores the database number in REDIS_URL.
REDIS_NAMESPACE = DATABASES["default"]["NAME"]

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_timeout": 1, "socket_connect_timeout": 1}],
            "prefix": REDIS_NAMESPACE,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_DEFAULT_QUEUE = REDIS_NAMESPACE
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
# Keeps the redacting formatter of LOGGING.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_REDIRECT_STDOUTS = False

# Mail

# Sets EMAIL_BACKEND, EMAIL_HOST, EMAIL_PORT, the credentials and the TLS mode.
vars().update(env.email_url_config(read_url("EMAIL_URL", Env.EMAIL_SCHEMES)))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = read_email_address("DEFAULT_FROM_EMAIL")

# Photos

# No URL maps to this directory. Photos are served only by the authorised download views.
MEDIA_ROOT = read_required("MEDIA_ROOT")
FILE_UPLOAD_PERMISSIONS = 0o600
FILE_UPLOAD_DIRECTORY_PERMISSIONS = 0o700
# Keeps an upload, which still has its metadata, out of the system's temporary directory.
FILE_UPLOAD_MAX_MEMORY_SIZE = MAX_PHOTO_REQUEST_BYTES

# HTTP security

TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)

SECURE_SSL_REDIRECT = HTTPS_ONLY
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60 if HTTPS_ONLY else 0
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_CROSS_ORIGIN_OPENER_POLICY = env("CROSS_ORIGIN_OPENER_POLICY", default="same-origin")
SESSION_COOKIE_SECURE = HTTPS_ONLY
CSRF_COOKIE_SECURE = HTTPS_ONLY

# No form-action: browsers apply it to the redirect from the login form to the app's redirect URI.
CONTENT_SECURITY_POLICY = {"DIRECTIVES": {"default-src": [SELF], "base-uri": [NONE]}}

CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
CORS_ALLOW_HEADERS = [*default_headers, "content-encoding", "idempotency-key"]
CORS_EXPOSE_HEADERS = ["Date"]

# Sign-in

ALLAUTH_TRUSTED_PROXY_COUNT = TRUSTED_PROXY_COUNT

OAUTH_REDIRECT_URIS = env.list("OAUTH_REDIRECT_URIS", default=["tagtrail://auth"])
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(minutes=10), "REFRESH_TOKEN_LIFETIME": timedelta(hours=72)}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["tagtrail.accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["tagtrail.core.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["tagtrail.core.renderers.OrjsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "tagtrail.core.schema.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["tagtrail.core.throttling.ApiThrottle"],
    "EXCEPTION_HANDLER": "tagtrail.core.exception_handler.handle_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Tagtrail API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    # Keeps enums inline. The default hook names them after their fields, and several are called status.
    "POSTPROCESSING_HOOKS": [],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

# Pages

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "DIRS": [BASE_DIR / "templates"],
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

# A message can name a patient, and the default storage is a cookie.
MESSAGE_STORAGE = "django.contrib.messages.storage.session.SessionStorage"

STATIC_URL = "static/"
STATICFILES_DIRS = [BASE_DIR / "static"]
# Serves the source directories, so no environment needs collectstatic.
WHITENOISE_USE_FINDERS = True

# Logging

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "logging.Formatter" if DEBUG else "config.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        # Removes Django's default handlers, one of which emails request data to ADMINS.
        "django": {"handlers": []},
        # Uvicorn's own handler prints exception messages.
        "uvicorn.error": {"handlers": ["console"], "propagate": False},
    },
}
