"""Reads the required environment variables. Errors name the variable and omit its value, which can be secret.

django-environ is not used for these: it accepts an empty value, and reads a leading "$" as a reference.
"""

import os
from collections.abc import Collection
from email.utils import parseaddr
from urllib.parse import urlsplit

from django.core.checks.security.base import (
    SECRET_KEY_INSECURE_PREFIX,
    SECRET_KEY_MIN_LENGTH,
    SECRET_KEY_MIN_UNIQUE_CHARACTERS,
)
from django.core.exceptions import ImproperlyConfigured
from django.http.request import validate_host


def read_required(name: str) -> str:
    value = os.environ.get(name, "").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    return value


def split_list(text: str) -> list[str]:
    return [item.strip() for item in text.split(",") if item.strip()]


def validate_secret_key(name: str, key: str) -> str:
    """Apply the criteria of `check --deploy` at every start."""
    if (
        len(key) < SECRET_KEY_MIN_LENGTH
        or len(set(key)) < SECRET_KEY_MIN_UNIQUE_CHARACTERS
        or key.startswith(SECRET_KEY_INSECURE_PREFIX)
    ):
        raise ImproperlyConfigured(
            f"{name} is weak. Use at least {SECRET_KEY_MIN_LENGTH} random characters: openssl rand -hex 32"
        )
    return key


def read_url(name: str, schemes: Collection[str]) -> str:
    url = read_required(name)
    prefixes = tuple(f"{scheme}://" for scheme in schemes)
    if not url.startswith(prefixes):
        raise ImproperlyConfigured(f"{name} must start with {' or '.join(prefixes)}")
    return url


def read_public_url(*, allowed_hosts: list[str], https_only: bool) -> str:
    url = read_url("PUBLIC_URL", ["https"] if https_only else ["https", "http"]).rstrip("/")
    parts = urlsplit(url)
    if parts.path or not validate_host(parts.hostname or "", allowed_hosts):
        raise ImproperlyConfigured("PUBLIC_URL must have a host from ALLOWED_HOSTS, and no path.")
    return url


def read_email_address(name: str) -> str:
    address = read_required(name)
    if "@" not in parseaddr(address)[1]:
        raise ImproperlyConfigured(f"{name} must be an email address, such as Tagtrail <no-reply@example.org>.")
    return address
