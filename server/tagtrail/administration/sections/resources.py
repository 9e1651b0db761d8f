from typing import Any, TypeVar

from django import forms
from django.contrib import admin
from django.contrib.admin.utils import NestedObjects
from django.db import DEFAULT_DB_ALIAS
from django.db.models import QuerySet
from django.http import HttpRequest

from tagtrail.accounts.fields import EmailAddressField, SingleLineField
from tagtrail.administration.sections.base import SectionAdmin, SectionForm
from tagtrail.console.formatting import render_badge
from tagtrail.organisations.models import Capability, Facility, Unit

ResourceT = TypeVar("ResourceT", bound=Facility | Unit)


class ResourceForm(SectionForm[ResourceT]):
    class Meta:
        field_classes = {"name": SingleLineField, "contact_email": EmailAddressField}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.instance.organisation = self.administrator.organisation

    def clean_name(self) -> str:
        """Refuse a duplicate, because crews choose a facility or unit by its name alone."""
        name: str = self.cleaned_data["name"]
        resources = type(self.instance).objects.filter(organisation=self.instance.organisation)
        if "name" in self.changed_data and resources.filter(name__iexact=name).exclude(id=self.instance.id).exists():
            raise forms.ValidationError("This name is already in use. Choose one that crews can tell apart.")
        return name


class ResourceAdmin(SectionAdmin[ResourceT]):
    """Facilities and units, which can be deleted while nothing refers to them."""

    ordering = ["name"]
    search_fields = ["name"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return True

    def has_delete_permission(self, request: HttpRequest, obj: ResourceT | None = None) -> bool:
        return True

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> tuple[Any, Any, Any, Any]:
        """Report only whether the row is protected. The default lists the referring rows, which are patient data."""
        collector = NestedObjects(using=DEFAULT_DB_ALIAS)
        collector.collect(objs)
        return [], {}, set(), bool(collector.protected)

    def delete_model(self, request: HttpRequest, obj: ResourceT) -> None:
        self.audit_change(request, f"Deleted {self.opts.verbose_name} “{obj}”")
        obj.delete()


class FacilityForm(ResourceForm[Facility]):
    capabilities = forms.MultipleChoiceField(
        choices=Capability.choices,
        required=False,
        widget=forms.CheckboxSelectMultiple,
        help_text="Crews are warned when a patient needs a capability that the facility lacks.",
    )


class FacilityAdmin(ResourceAdmin[Facility]):
    title = "Facilities"
    description = "Your hospitals, shelters and other destinations."
    empty_message = "Add a facility so that crews can notify it of incoming patients."

    form = FacilityForm
    fields = ["name", "capabilities", "contact_email"]
    list_display = ["name", "get_capabilities", "contact_email", "get_status"]

    @admin.display(description="Capabilities")
    def get_capabilities(self, facility: Facility) -> str:
        return ", ".join(Capability(capability).label for capability in facility.capabilities)

    @admin.display(description="Status")
    def get_status(self, facility: Facility) -> str:
        return render_badge("warning", "On diversion") if facility.diversion else render_badge("success", "Open")


class UnitAdmin(ResourceAdmin[Unit]):
    title = "Units"
    description = "Your ambulances, buses and other vehicles."
    empty_message = "Add a unit so that patients can be assigned to its crew."

    form = ResourceForm[Unit]
    fields = ["name"]
    list_display = ["name", "get_crew"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Unit]:
        return super().get_queryset(request).prefetch_related("users")

    @admin.display(description="Crew")
    def get_crew(self, unit: Unit) -> str:
        return ", ".join(sorted(user.display_name for user in unit.users.all() if user.is_active))
