from collections.abc import Iterable
from typing import Any, cast
from urllib.parse import urlsplit

from django import forms
from django.db.models import QuerySet

from tagtrail.organisations.models import Organisation


class IssuerURLField(forms.URLField):
    """Accepts an OpenID Connect issuer identifier: an https URL with only a host, a port and a path."""

    def clean(self, value: Any) -> str:
        url = urlsplit(str(super().clean(value)))
        if url.netloc and url.scheme != "https":
            raise forms.ValidationError("The address must start with https://.")
        if url.query or url.fragment or url.username:
            raise forms.ValidationError("Enter only the issuer URL, with no username and nothing after a ? or #.")
        try:
            url.port  # noqa: B018 (the property validates the range)
        except ValueError:
            raise forms.ValidationError("The port must be at most 65535.") from None
        return url.geturl()


def set_field_queryset(field: forms.Field, queryset: QuerySet[Any]) -> None:
    """Make the rows of `queryset`, ordered by name, the only choices that the model choice `field` accepts."""
    cast("forms.ModelChoiceField[Any]", field).queryset = queryset.order_by("name")


def set_organisation_choices(field: forms.Field, organisations: Iterable[Organisation]) -> None:
    # A fixed id list keeps a removed organisation among the choices, so that the audit event can name it.
    set_field_queryset(field, Organisation.objects.filter(id__in=[organisation.id for organisation in organisations]))
