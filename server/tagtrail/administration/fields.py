from collections.abc import Iterable
from typing import Any, cast

from django import forms
from django.db.models import QuerySet

from tagtrail.organisations.models import Organisation


def set_field_queryset(field: forms.Field, queryset: QuerySet[Any]) -> None:
    """Make the rows of `queryset`, ordered by name, the only choices that the model choice `field` accepts."""
    cast("forms.ModelChoiceField[Any]", field).queryset = queryset.order_by("name")


def set_organisation_choices(field: forms.Field, organisations: Iterable[Organisation]) -> None:
    # A fixed id list keeps a removed organisation among the choices, so that the audit event can name it.
    set_field_queryset(field, Organisation.objects.filter(id__in=[organisation.id for organisation in organisations]))
