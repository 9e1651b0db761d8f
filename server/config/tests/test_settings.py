import os
import runpy
from unittest.mock import patch

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

REQUIRED_ENVIRONMENT = {
    "SECRET_KEY": "test",
    "ALLOWED_HOSTS": "testserver",
    "DATABASE_URL": "postgres:///tagtrail",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
}


def load_settings(environment):
    with patch.dict(os.environ, environment, clear=True):
        return runpy.run_path(str(settings.BASE_DIR / "config" / "settings.py"))


@pytest.mark.parametrize("missing_name", REQUIRED_ENVIRONMENT)
def test_missing_variable_is_named(missing_name):
    environment = {name: value for name, value in REQUIRED_ENVIRONMENT.items() if name != missing_name}

    with pytest.raises(ImproperlyConfigured, match=missing_name):
        load_settings(environment)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("DEBUG", False),
        ("SECURE_SSL_REDIRECT", True),
        ("SESSION_COOKIE_SECURE", True),
        ("SECURE_PROXY_SSL_HEADER", None),
        ("EMAIL_BACKEND", "django.core.mail.backends.smtp.EmailBackend"),
        ("PUBLIC_URL", "https://testserver"),
        ("CORS_ALLOWED_ORIGINS", []),
        ("OAUTH_REDIRECT_URIS", ["tagtrail://auth"]),
    ],
)
def test_default_is_production_value(name, expected):
    assert load_settings(REQUIRED_ENVIRONMENT)[name] == expected


def test_redis_names_follow_database_name():
    loaded_settings = load_settings(REQUIRED_ENVIRONMENT | {"DATABASE_URL": "postgres:///staging"})

    assert loaded_settings["CHANNEL_LAYERS"]["default"]["CONFIG"]["prefix"] == "staging"
    assert loaded_settings["CELERY_TASK_DEFAULT_QUEUE"] == "staging"
