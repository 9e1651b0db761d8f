from typing import Any

from django import forms
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils.html import format_html

from tagtrail.administration.fields import IssuerURLField, set_organisation_choices
from tagtrail.administration.sections.base import SectionAdmin, get_administrator
from tagtrail.core.public_url import build_public_url
from tagtrail.organisations.models import Organisation, SignInMethod

UNKNOWN_CODE_MESSAGE = "No other organisation has this code. Check that you copied all of it."


class OrganisationForm(forms.ModelForm[Organisation]):
    partners = forms.ModelMultipleChoiceField[Organisation](
        None,
        label="Current partners",
        required=False,
        widget=forms.CheckboxSelectMultiple,
        help_text="Partners join your new incidents, and their staff see those records. "
        "One that you untick stays in existing incidents until you remove it under Incident participants.",
    )
    # Takes an id that the partner has shared, so the page lists no unrelated organisation.
    new_partner = forms.UUIDField(label="New partner", required=False, error_messages={"invalid": UNKNOWN_CODE_MESSAGE})
    sign_in_method = forms.ChoiceField(
        label="Sign-in method",
        choices=SignInMethod.choices,
        widget=forms.RadioSelect,
        help_text="A provider replaces every Tagtrail password, yours too. After saving, stay signed in here and "
        "try signing in from a private window, so that you can still switch back. "
        "Phones stay signed in; you can sign them out under Devices.",
    )
    oidc_server_url = IssuerURLField(
        label="Provider address",
        max_length=200,
        required=False,
        assume_scheme="https",
        help_text="The issuer URL of your provider.",
    )
    oidc_client_secret = forms.CharField(
        label="Client secret",
        max_length=1000,
        required=False,
        # render_value repeats only a submitted secret, which an error in another field would otherwise discard.
        widget=forms.PasswordInput({"autocomplete": "new-password"}, render_value=True),
        help_text="A saved secret is never shown. Leave this empty to keep it.",
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        organisation = self.instance
        set_organisation_choices(self.fields["partners"], organisation.partners.all())
        self.fields["new_partner"].help_text = format_html(
            "Enter the code that their administrator gives you. Your own code is <code>{}</code>", organisation.id
        )
        callback_url = build_public_url("openid_connect_callback", provider_id=organisation.id)
        self.fields["oidc_client_id"].help_text = format_html(
            "Register this redirect URI with the provider: <code>{}</code>", callback_url
        )

    def clean_new_partner(self) -> Organisation | None:
        partner_id = self.cleaned_data["new_partner"]
        if partner_id is None:
            return None
        if partner_id == self.instance.id:
            raise forms.ValidationError("This is your own code. Enter the code of the other organisation.")
        try:
            return Organisation.objects.get(id=partner_id)
        except Organisation.DoesNotExist:
            raise forms.ValidationError(UNKNOWN_CODE_MESSAGE) from None

    def clean(self) -> None:
        super().clean()
        if self.cleaned_data.get("sign_in_method") != SignInMethod.OIDC:
            return
        required_names = ["oidc_server_url", "oidc_client_id"]
        if "oidc_server_url" in self.changed_data or not self.instance.encrypted_oidc_client_secret:
            required_names.append("oidc_client_secret")
        for field_name in required_names:
            if self.cleaned_data.get(field_name) == "":
                self.add_error(field_name, "Needed to sign in with a provider.")


class OrganisationAdmin(SectionAdmin[Organisation]):
    title = "Partners and sign-in"
    organisation_lookup = "id"

    form = OrganisationForm
    fieldsets = [
        ("Partners", {"fields": ["partners", "new_partner"]}),
        ("Sign-in", {"fields": ["sign_in_method", "requires_totp"]}),
        ("OpenID Connect provider", {"fields": ["oidc_server_url", "oidc_client_id", "oidc_client_secret"]}),
    ]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        return redirect("admin:organisations_organisation_change", get_administrator(request).organisation_id)

    def save_model(self, request: HttpRequest, obj: Organisation, form: Any, change: bool) -> None:
        """Keep the device sessions: after a revocation, a misconfigured provider would lock out every responder."""
        if "oidc_server_url" in form.changed_data:
            # The secret is valid only at the provider that issued it.
            obj.encrypted_oidc_client_secret = ""
        if secret := form.cleaned_data["oidc_client_secret"]:
            obj.set_oidc_client_secret(secret)
        obj.save()

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        super().save_related(request, form, formsets, change)
        if new_partner := form.cleaned_data["new_partner"]:
            form.instance.partners.add(new_partner)
