"""Form fields for text that users paste from emails and documents."""

import re
import unicodedata
from typing import Any

from django import forms

# Soft hyphen, zero-width spaces and directional marks. U+200C and U+200D stay, because some scripts need them.
INVISIBLE_CHARACTER_PATTERN = re.compile(r"[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")


class SingleLineField(forms.CharField):
    """Removes invisible characters, and replaces each run of whitespace with one space."""

    def to_python(self, value: Any) -> str:
        return " ".join(INVISIBLE_CHARACTER_PATTERN.sub("", super().to_python(value) or "").split())


class IdentifierField(SingleLineField):
    """Also converts full-width characters, as Django does when it saves a username."""

    def to_python(self, value: Any) -> str:
        return unicodedata.normalize("NFKC", super().to_python(value))


class EmailAddressField(IdentifierField, forms.EmailField):
    def to_python(self, value: Any) -> str:
        return super().to_python(value).lower()
