"""Submits the administration forms with text as users type or paste it."""

import pytest
from django.utils.html import escape

from tagtrail.accounts.models import User
from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.administration.tests.support import NEW_USER, PROVIDER, build_url
from tagtrail.organisations.models import Facility, Organisation, Unit

ORGANISATION_ID = "5b1c3a52-7c0e-4f6d-9a53-0d2f8e6b4c71"
VALID_VALUES = {User: NEW_USER, Facility: {"name": "Bay Clinic"}, Unit: {}, Organisation: PROVIDER}


@pytest.fixture
def organisation(db):
    organisation = Organisation.objects.create(id=ORGANISATION_ID, name="Bay EMS")
    organisation.facilities.create(name="Mercy General")
    organisation.units.create(name="Medic 4")
    other_organisation = UserFactory(username="taken").organisation
    other_organisation.units.create(name="Medic 7")
    return organisation


@pytest.fixture
def submit_field(administrator_client, organisation):
    def post_form(model, field_name, text):
        url = build_url(organisation) if model is Organisation else f"/admin/{model._meta.model_name}/add/"
        return administrator_client.post(url, VALID_VALUES[model] | {field_name: text})

    return post_form


@pytest.mark.parametrize(
    ("model", "field_name", "text", "expected_value"),
    [
        (User, "display_name", " Dana\u00a0 <b>Ortiz</b> 🚑\n", "Dana <b>Ortiz</b> 🚑"),
        (User, "username", " DOrtiz\u200b", "DOrtiz"),
        (User, "email", " Dana@Example.org\u200b", "dana@example.org"),
        (Facility, "contact_email", "\u202aDesk@Example.org\u202c", "desk@example.org"),
        (Unit, "name", " Medic  7", "Medic 7"),
        (Organisation, "oidc_server_url", " HTTPS://id.example.org/Staff ", "https://id.example.org/Staff"),
        (Organisation, "oidc_server_url", "id.example.org", "https://id.example.org"),
        (Organisation, "oidc_client_id", " Console ", "Console"),
    ],
)
def test_saves_normalized_text(submit_field, model, field_name, text, expected_value):
    assert submit_field(model, field_name, text).status_code == 302
    assert model.objects.filter(**{field_name: expected_value}).exists()


@pytest.mark.parametrize(
    ("model", "field_name", "text", "expected_message"),
    [
        (User, "display_name", " \u200b ", "required"),
        (User, "display_name", "a" * 201, "at most 200 characters"),
        (User, "display_name", "a\x00b", "Null characters"),
        (User, "username", "<b>🚑</b>", "only letters, numbers"),
        (User, "username", "TAKEN", "already in use"),
        (User, "username", "\N{FULLWIDTH LATIN CAPITAL LETTER T}aken", "already in use"),
        (User, "username", "taken@example.org", "already in use"),
        (User, "email", "Taken@Example.org", "already in use"),
        (User, "email", "Dana <dana@example.org>", "valid email"),
        (Facility, "name", "MERCY GENERAL", "already in use"),
        (Unit, "name", "medic  4 ", "already in use"),
        (Organisation, "new_partner", "Mercy Health", "No other organisation"),
        (Organisation, "new_partner", "00000000-0000-4000-8000-000000000000", "No other organisation"),
        (Organisation, "new_partner", ORGANISATION_ID.upper(), "your own code"),
        (Organisation, "oidc_server_url", "https:/id.example.org", "valid URL"),
        (Organisation, "oidc_server_url", "http://id.example.org", "must start with https://"),
        (Organisation, "oidc_server_url", "https://id.example.org:84433", "port"),
        (Organisation, "oidc_server_url", "https://id.example.org/login?client_id=1", "only the issuer URL"),
        (Organisation, "oidc_server_url", "https://dana:secret@id.example.org", "only the issuer URL"),
        (Organisation, "oidc_client_secret", "a\x00b", "Null characters"),
    ],
)
def test_explains_refusal_and_keeps_text(submit_field, model, field_name, text, expected_message):
    response = submit_field(model, field_name, text)

    assert expected_message in response.context["adminform"].form.errors[field_name][0]
    assert f'value="{escape(text)}"' in response.text
