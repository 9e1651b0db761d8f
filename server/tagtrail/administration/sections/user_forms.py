from typing import Any

from django import forms
from django.contrib.auth.models import Group

from tagtrail.accounts.fields import EmailAddressField, IdentifierField, SingleLineField
from tagtrail.accounts.groups import ConsoleGroup
from tagtrail.accounts.models import Role, User
from tagtrail.accounts.selectors import get_user_by_login
from tagtrail.administration.fields import set_field_queryset
from tagtrail.administration.sections.base import SectionForm
from tagtrail.organisations.models import Facility, Unit

ROLE_CHOICES = [
    (Role.RESPONDER, "Field responder"),
    (Role.TRANSPORT, "Transport crew"),
    (Role.RECEIVER, "Facility receiver"),
    (Role.SUPERVISOR, "Incident supervisor"),
]
SELF_GRANT_MESSAGE = "You cannot widen your own access. Ask another administrator."


class ConsoleGroupsField(forms.ModelMultipleChoiceField[Group]):
    def label_from_instance(self, obj: Group) -> str:
        return ConsoleGroup(obj.name).label


class UserIdentityForm(forms.ModelForm[User]):
    email = EmailAddressField(max_length=254, help_text="The invitation and password resets go to this address.")

    class Meta:
        model = User
        fields = ["display_name", "username", "email"]
        field_classes = {"display_name": SingleLineField, "username": IdentifierField}
        labels = {"display_name": "Full name"}
        help_texts = {"username": "Letters, digits and @ . + - _ only."}

    def clean_username(self) -> str:
        return self._clean_login("username")

    def clean_email(self) -> str:
        return self._clean_login("email")

    def _clean_login(self, field_name: str) -> str:
        login: str = self.cleaned_data[field_name]
        if get_user_by_login(login) not in (None, self.instance):
            raise forms.ValidationError(f"This {field_name} is already in use.")
        return login


class UserForm(UserIdentityForm, SectionForm[User]):
    """An administrator cannot demote or deactivate their own account, so an organisation always keeps one."""

    is_active = forms.BooleanField(
        label="Active",
        required=False,
        initial=True,
        help_text="Turn off to block sign-in and sign out every device. Their entries are kept.",
    )
    roles = forms.MultipleChoiceField(
        choices=ROLE_CHOICES,
        required=False,
        widget=forms.CheckboxSelectMultiple,
        help_text="Every role gives access to patient records.",
    )
    facility = forms.ModelChoiceField[Facility](
        None, required=False, empty_label="No facility", help_text="For a receiver."
    )
    unit = forms.ModelChoiceField[Unit](None, required=False, empty_label="No unit", help_text="For transport crew.")
    groups = ConsoleGroupsField(
        Group.objects.filter(name__in=ConsoleGroup.values).order_by("name"),
        label="Console groups",
        to_field_name="name",
        required=False,
        widget=forms.CheckboxSelectMultiple,
        help_text="Administrators use these pages, privacy officers read the audit log, "
        "and reunification staff look people up by name or tag.",
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        organisation = self.instance.organisation = self.administrator.organisation
        set_field_queryset(self.fields["facility"], organisation.facilities.all())
        set_field_queryset(self.fields["unit"], organisation.units.all())

    def clean(self) -> None:
        super().clean()
        self._require_for_role(Role.RECEIVER, "facility", "Choose the facility where this receiver works.")
        self._require_for_role(Role.TRANSPORT, "unit", "Choose the unit of this crew member.")
        if self.instance == self.administrator:
            self._refuse_lockout()
            self._refuse_self_grant()

    def _require_for_role(self, role: Role, field_name: str, message: str) -> None:
        is_empty = field_name not in self.errors and self.cleaned_data[field_name] is None
        if is_empty and role in self.cleaned_data.get("roles", []):
            self.add_error(field_name, message)

    def _refuse_lockout(self) -> None:
        if not self.cleaned_data["is_active"]:
            self.add_error("is_active", "You cannot deactivate yourself. Ask another administrator.")
        if ConsoleGroup.ADMINISTRATOR not in self["groups"].data:
            self.add_error("groups", "You cannot stop being an administrator yourself. Ask another administrator.")

    def _refuse_self_grant(self) -> None:
        for field_name in ("roles", "groups"):
            if set(self.cleaned_data.get(field_name, [])) - set(self.initial[field_name]):
                self.add_error(field_name, SELF_GRANT_MESSAGE)
        for field_name in ("facility", "unit"):
            if field_name in self.changed_data and self.cleaned_data.get(field_name):
                self.add_error(field_name, SELF_GRANT_MESSAGE)
