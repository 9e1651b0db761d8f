from uuid import uuid4

import pytest

from tagtrail.accounts.idle import LAST_ACTIVITY_SESSION_KEY
from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.records.services.arrival_report import create_arrival_report


@pytest.fixture
def incident(organisation):
    return IncidentFactory(organisation=organisation)


@pytest.fixture
def arrival_report(receiver, incident):
    return create_arrival_report(user=receiver, incident_id=incident.id, report_id=uuid4(), tag_number="T-1")


@pytest.fixture
def sign_in(client):
    """Return a function that starts a session of `user` and returns its client."""

    def start_session(user, *, is_idle=False):
        client.force_login(user)
        if is_idle:
            session = client.session
            session[LAST_ACTIVITY_SESSION_KEY] = 0
            session.save()
        return client

    return start_session
