import pytest
from django.test import Client

from tagtrail.administration.tests.support import create_administrator


@pytest.fixture
def administrator(organisation):
    return create_administrator(organisation)


@pytest.fixture
def administrator_client(administrator):
    client = Client()
    client.force_login(administrator)
    return client
