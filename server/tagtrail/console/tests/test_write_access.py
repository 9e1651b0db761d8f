import pytest

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.audit.models import AuditEvent
from tagtrail.organisations.tests.factories import FacilityFactory
from tagtrail.records.tests.factories import RecordFactory, StatusEventFactory

INCIDENT_ROUTES = [
    ("receiver", "inbox/incidents/{report.incident_id}/capacity"),
    ("supervisor", "arrival-reports/{report.id}/confirm/{record.id}"),
    ("supervisor", "arrival-reports/{report.id}/dismiss"),
    ("supervisor", "status-events/{event.id}/void"),
]
ROUTES = [
    *INCIDENT_ROUTES,
    ("receiver", "inbox/arrival-reports"),
    ("receiver", "inbox/notifications/confirm"),
    ("receiver", "inbox/records/receive"),
]


@pytest.fixture
def post_write(incident, arrival_report):
    record = RecordFactory(incident=incident, tag_number=arrival_report.tag_number)
    event = StatusEventFactory(record__incident=incident)
    data = {"immediate": 1, "delayed": 1, "minor": 1, "reason": "Error", "incident": incident.id, "tag_number": "T-2"}

    def post(client, path):
        return client.post("/console/" + path.format(report=arrival_report, record=record, event=event), data)

    return post


@pytest.mark.parametrize(("role", "path"), ROUTES)
def test_refuses_every_other_role(sign_in, post_write, receiver, role, path):
    roles = list({"responder", "transport", "receiver", "supervisor"} - {role})
    user = UserFactory(organisation=receiver.organisation, facility=receiver.facility, roles=roles)

    assert post_write(sign_in(user), path).status_code == 403


@pytest.mark.parametrize(("role", "path"), INCIDENT_ROUTES)
def test_hides_incident_from_another_organisation(sign_in, post_write, role, path):
    facility = FacilityFactory()
    user = UserFactory(organisation=facility.organisation, facility=facility, roles=[role])

    assert post_write(sign_in(user), path).status_code == 404


@pytest.mark.parametrize(("role", "path"), ROUTES)
def test_redirects_idle_session_to_login(request, sign_in, post_write, incident, role, path):
    response = post_write(sign_in(request.getfixturevalue(role), is_idle=True), path)

    assert response.url.startswith("/accounts/login/")
    assert [event.action for event in AuditEvent.objects.filter(incident_id=incident.id)] == ["arrival_reported"]
