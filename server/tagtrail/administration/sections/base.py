from collections.abc import Callable
from typing import Any, TypeVar, cast

from django import forms
from django.contrib.admin import ModelAdmin
from django.core.exceptions import PermissionDenied
from django.db import transaction
from django.db.models import Model, QuerySet
from django.http import Http404, HttpRequest, HttpResponse
from django.urls import URLPattern, path
from django.views.decorators.http import require_POST

from tagtrail.accounts.groups import ConsoleGroup
from tagtrail.accounts.models import User
from tagtrail.administration.change_description import describe_form_changes
from tagtrail.administration.sections.change_list import ConsoleChangeList
from tagtrail.administration.services import audit_administration
from tagtrail.organisations.models import Organisation

ModelT = TypeVar("ModelT", bound=Model)


def get_administrator(request: HttpRequest) -> User:
    return cast(User, request.user)


class SectionForm(forms.ModelForm[ModelT]):
    # Set by SectionAdmin.get_form.
    administrator: User


class SectionAdmin(ModelAdmin[ModelT]):
    """One tab of the administration: limited to the administrator's organisation, with every change audited.

    The site admits only administrators, so the permission methods state only which operations a section offers.
    """

    title: str
    description: str
    empty_message: str
    organisation_lookup = "organisation"

    actions = None
    empty_value_display = "\N{EN DASH}"
    list_per_page = 50
    sortable_by = ()
    change_list_template = "administration/list.html"
    change_form_template = "administration/form.html"
    delete_confirmation_template = "administration/delete.html"
    object_history_template = "administration/history.html"

    def get_queryset(self, request: HttpRequest) -> QuerySet[ModelT]:
        organisation_id = get_administrator(request).organisation_id
        return super().get_queryset(request).filter(**{self.organisation_lookup: organisation_id})

    def get_object(self, request: HttpRequest, object_id: str, from_field: str | None = None) -> ModelT:
        instance = super().get_object(request, object_id, from_field)
        if instance is None:
            raise Http404
        return instance

    def get_form(self, request: HttpRequest, obj: ModelT | None = None, change: bool = False, **kwargs: Any) -> Any:
        # The superclass builds a new form class for each request.
        form_class: Any = super().get_form(request, obj, change, **kwargs)
        form_class.administrator = get_administrator(request)
        return form_class

    def get_changelist(self, request: HttpRequest, **kwargs: Any) -> type[ConsoleChangeList]:
        return ConsoleChangeList

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        # The default accepts a query parameter for any local column, password hashes included.
        return any(lookup == getattr(list_filter, "parameter_name", None) for list_filter in self.list_filter)

    def has_view_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return True

    def has_change_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return True

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return False

    @transaction.atomic
    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if request.method == "POST":
            _lock_organisation(get_administrator(request))
        return super().changeform_view(request, *args, **kwargs)

    def construct_change_message(self, request: HttpRequest, form: Any, formsets: Any, add: bool = False) -> Any:
        return describe_form_changes(form, is_addition=add)

    def log_addition(self, request: HttpRequest, obj: ModelT, message: Any) -> Any:
        self.audit_change(request, f"Added {self.opts.verbose_name} “{obj}”. {message}")
        return super().log_addition(request, obj, f"Added. {message}")

    def log_change(self, request: HttpRequest, obj: ModelT, message: Any) -> Any:
        if not message:
            return None
        self.audit_change(request, f"Changed {self.opts.verbose_name} “{obj}”. {message}")
        return super().log_change(request, obj, message)

    def audit_change(self, request: HttpRequest, detail: str) -> None:
        audit_administration(administrator=get_administrator(request), detail=detail)

    def build_action_path(self, name: str, view: Callable[[HttpRequest, str], HttpResponse]) -> URLPattern:
        """Return the route `admin:<name>` of a POST request that acts on one row."""
        return path(f"<object_id>/{name}/", self.admin_site.admin_view(require_POST(view)), name=name)


def _lock_organisation(administrator: User) -> None:
    """Serialize the organisation's changes, so that two administrators cannot remove each other concurrently."""
    organisation = Organisation.objects.select_for_update(no_key=True).get(id=administrator.organisation_id)
    administrators = organisation.users.filter(is_active=True, groups__name=ConsoleGroup.ADMINISTRATOR)
    if not administrators.contains(administrator):
        raise PermissionDenied(f"User {administrator.id} is no longer an active administrator.")
