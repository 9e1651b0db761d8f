import pgtrigger
import pytest
from rest_framework.test import APIClient

from tagtrail.accounts.models import Role
from tagtrail.accounts.services import create_device_session, issue_tokens
from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.organisations.tests.factories import FacilityFactory, OrganisationFactory, UnitFactory


@pytest.fixture(scope="session")
def django_db_setup(django_db_setup, django_db_blocker):
    """Allow TRUNCATE in the test database, which Django flushes after each transactional test."""
    with django_db_blocker.unblock():
        pgtrigger.disable("audit.AuditEvent:no_truncate")


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def organisation(db):
    return OrganisationFactory()


@pytest.fixture
def responder(organisation):
    return UserFactory(organisation=organisation, roles=[Role.RESPONDER])


@pytest.fixture
def transport(organisation):
    unit = UnitFactory(organisation=organisation)
    return UserFactory(organisation=organisation, roles=[Role.TRANSPORT], unit=unit)


@pytest.fixture
def receiver(organisation):
    facility = FacilityFactory(organisation=organisation)
    return UserFactory(organisation=organisation, roles=[Role.RECEIVER], facility=facility)


@pytest.fixture
def supervisor(organisation):
    return UserFactory(organisation=organisation, roles=[Role.SUPERVISOR])


@pytest.fixture
def create_api_client(db):
    """Return a function that builds a client with the access token of a new device session of `user`."""

    def create_client(user):
        tokens = issue_tokens(device_session=create_device_session(user=user))
        client = APIClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {tokens['access_token']}")
        return client

    return create_client
