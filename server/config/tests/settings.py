"""Settings for pytest and mypy, which run without a configured environment."""

import os
from pathlib import Path

from django.core.management.utils import get_random_secret_key

os.environ.setdefault("DATABASE_URL", "postgres:///tagtrail")
os.environ.setdefault("MEDIA_ROOT", str(Path(__file__).resolve().parents[2] / "media"))
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.update(
    ALLOWED_HOSTS="testserver",
    DEBUG="false",
    DEFAULT_FROM_EMAIL="Tagtrail <no-reply@testserver>",
    EMAIL_URL="memorymail://",
    HTTPS_ONLY="false",
    OAUTH_REDIRECT_URIS="tagtrail://auth",
    PUBLIC_URL="https://testserver",
    SECRET_KEY=f"test-{get_random_secret_key()}",
)

from config.settings import *  # noqa: F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
# Django adds "test_" to the database name only after the settings have derived REDIS_NAMESPACE from it.
CELERY_TASK_DEFAULT_QUEUE = CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = f"test_{REDIS_NAMESPACE}"  # noqa: F405
