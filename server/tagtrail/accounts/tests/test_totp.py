import time
from base64 import b32decode

import pytest
from allauth.mfa.models import Authenticator
from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.twofactor.totp import TOTP
from django.contrib.auth import SESSION_KEY
from django.test import Client
from pytest_django.asserts import assertContains

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.accounts.tests.oauth import build_authorize_url, parse_redirect_query, submit_login
from tagtrail.accounts.totp.selectors import get_unused_recovery_codes
from tagtrail.accounts.totp.services import enrol_authenticator, generate_totp_secret
from tagtrail.audit.models import AuditAction, AuditEvent

CODE_URL = "/accounts/totp/"
ENROLMENT_URL = "/accounts/totp/enrol/"
SECRET = generate_totp_secret()


@pytest.fixture
def user(db):
    return UserFactory(organisation__requires_totp=True)


@pytest.fixture
def enrolled_user(user):
    enrol_authenticator(user=user, secret=SECRET, verified_code="0")
    return user


@pytest.fixture(params=["authenticator", "recovery"])
def code(request, enrolled_user):
    return generate_code() if request.param == "authenticator" else get_unused_recovery_codes(enrolled_user)[0]


def generate_code(secret=SECRET):
    return TOTP(b32decode(secret), 6, SHA1(), 30).generate(time.time()).decode()  # noqa: S303


def read_secret(client):
    return client.get(ENROLMENT_URL).context["grouped_secret"].replace(" ", "")


def sign_in_with_code(user, code):
    client = Client()
    submit_login(client, user.username)
    return client.post(CODE_URL, {"code": code})


@pytest.mark.parametrize(("fixture_name", "expected_url"), [("user", ENROLMENT_URL), ("enrolled_user", CODE_URL)])
def test_password_alone_does_not_authenticate(client, request, fixture_name, expected_url):
    user = request.getfixturevalue(fixture_name)
    login_url = client.get(build_authorize_url()).url

    assert submit_login(client, user.username, url=login_url).url == expected_url
    assert SESSION_KEY not in client.session
    assert client.get(build_authorize_url()).url == login_url


def test_enrolment_ends_with_authorization_code(client, user):
    submit_login(client, user.username, url=client.get(build_authorize_url()).url)

    response = client.post(ENROLMENT_URL, {"code": generate_code(read_secret(client))}, follow=True)
    assertContains(response, get_unused_recovery_codes(user)[0])

    assert "code" in parse_redirect_query(client.get(client.post(ENROLMENT_URL, {"continue": ""}).url))


@pytest.mark.parametrize("data", [{"code": "0"}, {"continue": ""}])
def test_enrolment_needs_correct_code(client, user, data):
    submit_login(client, user.username)

    assert client.post(ENROLMENT_URL, data).context["form"].has_error("code")
    assert not Authenticator.objects.exists()


def test_reload_keeps_enrolment_secret(client, user):
    submit_login(client, user.username)

    assert read_secret(client) == read_secret(client)


def test_enrolment_elsewhere_aborts_pending_login(client, user):
    submit_login(client, user.username)
    enrol_authenticator(user=user, secret=SECRET, verified_code=generate_code())

    assert client.post(ENROLMENT_URL, {"continue": ""}).url == "/accounts/login/"
    assert SESSION_KEY not in client.session


def test_code_works_once(enrolled_user, code):
    assert sign_in_with_code(enrolled_user, code).status_code == 302
    assertContains(sign_in_with_code(enrolled_user, code), "already used")


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0", "\u200b"])
def test_ignores_separator_in_code(enrolled_user, code, separator):
    assert sign_in_with_code(enrolled_user, f" {code[:3]}{separator}{code[3:]} ").url == "/"


def test_incorrect_code_is_audited(enrolled_user):
    sign_in_with_code(enrolled_user, "0")

    assert AuditEvent.objects.get(user_id=enrolled_user.id).action == AuditAction.SIGN_IN_FAILED


def test_ten_incorrect_codes_throttle_every_browser(enrolled_user):
    for _ in range(10):
        sign_in_with_code(enrolled_user, "0")

    assertContains(sign_in_with_code(enrolled_user, generate_code()), "Wait 5 minutes")


def test_secrets_are_encrypted_at_rest(enrolled_user):
    stored_data = str(list(Authenticator.objects.values_list("data")))

    assert SECRET not in stored_data
    assert get_unused_recovery_codes(enrolled_user)[0] not in stored_data


def test_code_works_after_secret_key_rotation(enrolled_user, settings):
    settings.SECRET_KEY_FALLBACKS = [settings.SECRET_KEY]
    settings.SECRET_KEY = "rotated"

    assert sign_in_with_code(enrolled_user, generate_code()).url == "/"


@pytest.mark.parametrize("url", ["/accounts/totp/recovery-codes/", "/accounts/totp/remove/"])
@pytest.mark.parametrize("is_correct", [True, False])
def test_only_correct_code_invalidates_recovery_codes(client, enrolled_user, url, is_correct):
    former_code = get_unused_recovery_codes(enrolled_user)[0]
    client.force_login(enrolled_user)

    client.post(url, {"code": generate_code() if is_correct else "0"})

    assert (former_code not in get_unused_recovery_codes(enrolled_user)) is is_correct
