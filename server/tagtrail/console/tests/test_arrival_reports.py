import pytest
from django.urls import reverse

from tagtrail.incidents.models import ArrivalReport
from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.records.tests.factories import NotificationFactory, RecordFactory

BACKGROUND_HEADERS = {"X-Background-Refresh": "1"}


@pytest.fixture
def record(incident):
    return RecordFactory(incident=incident, tag_number="T-1", last_name="Reyes")


def post_report(client, incident, tag_number):
    return client.post(reverse("console:inbox-report-arrival"), {"incident": incident.id, "tag_number": tag_number})


def post_confirmation(client, report, record):
    return client.post(reverse("console:arrival-report-confirm", args=[report.id, record.id]))


def get_board_content(client, incident):
    return client.get(reverse("console:incident-board", args=[incident.id]), headers=BACKGROUND_HEADERS).text


def test_desk_lists_repeated_report_once_without_its_record(sign_in, receiver, incident, record):
    client = sign_in(receiver)
    post_report(client, incident, " t-1 ")
    post_report(client, incident, "T-1")

    content = client.get(reverse("console:inbox")).text

    assert ArrivalReport.objects.get().tag_number == "T-1"
    assert "Awaiting supervisor" in content
    assert "Reyes" not in content


def test_refuses_incident_of_another_organisation(sign_in, receiver):
    assert "Choose an active incident." in post_report(sign_in(receiver), IncidentFactory(), "T-1").text
    assert not ArrivalReport.objects.exists()


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"tag_number": "T-2"}, "Unmatched"),
        ({"tag_number": "T-1"}, "Confirm arrival"),
        ({"duplicate_tag_number": "T-1"}, "Confirm arrival"),
        ({"tag_number": "T-1", "status": "discharged"}, "first void the wrong status"),
    ],
)
def test_board_shows_match_state(sign_in, supervisor, incident, arrival_report, fields, expected_text):
    RecordFactory(incident=incident, **fields)

    assert expected_text in get_board_content(sign_in(supervisor), incident)


def test_confirmation_moves_record_to_facility(sign_in, supervisor, arrival_report, record):
    post_confirmation(sign_in(supervisor), arrival_report, record)

    record.refresh_from_db()
    assert (record.status, record.destination_facility) == ("arrived", arrival_report.facility)


def test_dismissed_report_cannot_be_confirmed(sign_in, supervisor, incident, arrival_report, record):
    client = sign_in(supervisor)

    client.post(reverse("console:arrival-report-dismiss", args=[arrival_report.id]))

    assert "already dismissed" in post_confirmation(client, arrival_report, record).text
    assert "Nothing needs attention." in get_board_content(client, incident)


def test_reports_retagged_record(sign_in, supervisor, incident, arrival_report):
    record = RecordFactory(incident=incident, tag_number="T-2")

    assert "no longer has this tag" in post_confirmation(sign_in(supervisor), arrival_report, record).text


def test_record_page_shows_report(sign_in, supervisor, arrival_report, record):
    assert "Reported as a walk-in" in sign_in(supervisor).get(reverse("console:record", args=[record.id])).text


def test_idle_board_omits_name_and_actions(sign_in, supervisor, incident, arrival_report, record):
    content = get_board_content(sign_in(supervisor, is_idle=True), incident)

    assert "T-1 walked in" in content
    assert "Reyes" not in content
    assert "/console/arrival-reports/" not in content


@pytest.mark.parametrize("hidden_text", ["Patient is here", "/capacity", "Confirm selected", "about 40"])
def test_idle_desk_omits_age_and_actions(sign_in, receiver, arrival_report, hidden_text):
    NotificationFactory(facility=receiver.facility, record__estimated_age=40)

    content = sign_in(receiver, is_idle=True).get(reverse("console:inbox"), headers=BACKGROUND_HEADERS).text

    assert "Awaiting supervisor" in content
    assert hidden_text not in content
