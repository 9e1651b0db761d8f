from typing import Any
from urllib.parse import urljoin

from django.conf import settings
from django.urls import reverse


def build_public_url(view_name: str, **path_parameters: Any) -> str:
    """Return the absolute URL of `view_name` under PUBLIC_URL, which no request's Host header can change."""
    return urljoin(settings.PUBLIC_URL, reverse(view_name, kwargs=path_parameters))
