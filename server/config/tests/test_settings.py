import os
import runpy
from unittest.mock import patch

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from config.tests.production_environment import REQUIRED_ENVIRONMENT


def load_settings(environment):
    with patch.dict(os.environ, environment, clear=True):
        return runpy.run_path(str(settings.BASE_DIR / "config" / "settings.py"))


@pytest.mark.parametrize("missing_name", REQUIRED_ENVIRONMENT)
def test_missing_variable_is_named(missing_name):
    environment = {name: value for name, value in REQUIRED_ENVIRONMENT.items() if name != missing_name}

    with pytest.raises(ImproperlyConfigured, match=missing_name):
        load_settings(environment)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        *((name, " ") for name in REQUIRED_ENVIRONMENT),
        ("SECRET_KEY", "changeme"),
        ("SECRET_KEY", "ab" * 32),
        ("SECRET_KEY", f"django-insecure-{'0123456789' * 5}"),
        ("SECRET_KEY_FALLBACKS", "changeme"),
        ("DATABASE_URL", "sqlite:///tagtrail.db"),
        ("REDIS_URL", "localhost:6379"),
        ("EMAIL_URL", "relay.example:587"),
        ("DEFAULT_FROM_EMAIL", "Tagtrail"),
        ("PUBLIC_URL", "http://tagtrail.example"),
        ("PUBLIC_URL", "https://other.example"),
        ("PUBLIC_URL", "https://tagtrail.example/app"),
    ],
)
def test_invalid_variable_is_named(name, value):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings(REQUIRED_ENVIRONMENT | {name: value})


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("SECRET_KEY", f"${'0123456789' * 5}", f"${'0123456789' * 5}"),
        ("ALLOWED_HOSTS", "localhost, tagtrail.example,", ["localhost", "tagtrail.example"]),
        ("PUBLIC_URL", "https://tagtrail.example/", "https://tagtrail.example"),
        ("HTTPS_ONLY", "", True),
        ("HTTPS_ONLY", "False", False),
    ],
)
def test_parses_value_as_typed(name, value, expected):
    assert load_settings(REQUIRED_ENVIRONMENT | {name: value})[name] == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("DEBUG", False),
        ("SECURE_SSL_REDIRECT", True),
        ("SESSION_COOKIE_SECURE", True),
        ("SECURE_PROXY_SSL_HEADER", None),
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
