import pytest
from allauth.mfa.models import Authenticator
from allauth.mfa.totp.internal.auth import TOTP, generate_totp_secret
from django.core.exceptions import PermissionDenied

from tagtrail.accounts.groups import ConsoleGroup, is_in_group
from tagtrail.accounts.models import User
from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.administration.site import admin_site
from tagtrail.administration.tests.support import (
    NEW_USER,
    build_url,
    create_administrator,
    get_audit_details,
    get_invalid_fields,
    post_user_form,
)
from tagtrail.organisations.tests.factories import FacilityFactory, OrganisationFactory, UnitFactory


def test_new_user_gets_roles_and_groups_and_no_password(administrator_client):
    administrator_client.post("/admin/user/add/", NEW_USER | {"roles": ["responder"], "groups": ["reunification"]})

    user = User.objects.get(username="dortiz")
    assert user.roles == ["responder"]
    assert is_in_group(user, ConsoleGroup.REUNIFICATION)
    assert not user.has_usable_password()


def test_organisation_and_superuser_parameters_are_ignored(administrator_client, organisation):
    extra_fields = {"organisation": OrganisationFactory().id, "is_superuser": True, "is_staff": True}

    administrator_client.post("/admin/user/add/", NEW_USER | extra_fields)

    user = User.objects.get(username="dortiz")
    assert (user.organisation, user.is_superuser, user.is_staff) == (organisation, False, False)


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"roles": ["receiver"]}, "facility"),
        ({"roles": ["transport"]}, "unit"),
        ({"roles": ["owner"]}, "roles"),
        ({"email": ""}, "email"),
    ],
)
def test_invalid_user_is_refused(administrator_client, changes, expected_field):
    assert get_invalid_fields(administrator_client.post("/admin/user/add/", NEW_USER | changes)) == {expected_field}


@pytest.mark.parametrize(("field_name", "factory"), [("facility", FacilityFactory), ("unit", UnitFactory)])
def test_resource_of_partner_cannot_be_assigned(administrator_client, responder, field_name, factory):
    resource = factory()
    responder.organisation.partners.add(resource.organisation)

    response = post_user_form(administrator_client, responder, **{field_name: resource.id})

    assert get_invalid_fields(response) == {field_name}


@pytest.mark.parametrize(
    "changes",
    [{"is_active": False}, {"groups": []}, {"roles": ["supervisor"]}, {"groups": ["administrator", "reunification"]}],
)
def test_administrator_cannot_remove_or_widen_own_access(administrator_client, administrator, changes):
    assert get_invalid_fields(post_user_form(administrator_client, administrator, **changes)) == set(changes)


def test_administrator_can_change_own_name(administrator_client, administrator):
    post_user_form(administrator_client, administrator, display_name="Alex Reed")

    administrator.refresh_from_db()
    assert administrator.display_name == "Alex Reed"


def test_request_of_concurrently_demoted_administrator_is_refused(administrator_client, administrator, rf):
    admitted_request = rf.post(build_url(administrator))
    admitted_request.user = create_administrator(administrator.organisation)
    post_user_form(administrator_client, admitted_request.user, groups=[])

    with pytest.raises(PermissionDenied, match="no longer an active administrator"):
        admin_site.get_model_admin(User).changeform_view(admitted_request, str(administrator.id))


def test_user_cannot_be_deleted(administrator_client, responder):
    assert administrator_client.post(build_url(responder, "delete"), {"post": "yes"}).status_code == 403


def test_role_change_is_audited_with_old_and_new_values(administrator_client, responder):
    post_user_form(administrator_client, responder, roles=["supervisor"], groups=["privacy_officer"])

    expected_change = "Roles: Incident supervisor (was Field responder); Console groups: Privacy officer (was none)"
    assert get_audit_details() == [f"Changed user “{responder}”. {expected_change}"]
    assert expected_change in administrator_client.get(build_url(responder, "history")).text


def test_totp_reset_deletes_authenticators_and_is_audited(administrator_client, responder):
    TOTP.activate(responder, generate_totp_secret())
    assert "Reset authenticator app" in administrator_client.get(build_url(responder)).text

    administrator_client.post(build_url(responder, "reset-totp"))

    assert not Authenticator.objects.exists()
    assert get_audit_details() == [f"Changed user “{responder}”. Authenticator app reset"]


@pytest.mark.parametrize("query", ["access=supervisor", "status=deactivated", "q=ortiz&access=&status="])
def test_list_filters_users(administrator_client, organisation, query):
    user = UserFactory(organisation=organisation, display_name="Dana Ortiz", roles=["supervisor"], is_active=False)

    assert list(administrator_client.get(f"/admin/user/?{query}").context["cl"].result_list) == [user]
