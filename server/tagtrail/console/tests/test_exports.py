import csv
import io
import re
from codecs import BOM_UTF8
from datetime import UTC, date, datetime

import pytest
from django.urls import reverse
from django.utils.html import escape

from tagtrail.accounts.models import Role
from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.console.exports.hics import ROWS_PLACEHOLDER
from tagtrail.console.middleware import TIME_ZONE_COOKIE
from tagtrail.incidents.tests.factories import IncidentFactory
from tagtrail.organisations.tests.factories import FacilityFactory
from tagtrail.records.services.correction import void_latest_status_event
from tagtrail.records.tests.factories import RecordFactory, StatusEventFactory
from tagtrail.reports import exports

EVENT_TIME = datetime(2025, 3, 14, 21, 5, tzinfo=UTC)
ROUTES = ["export-csv", "export-hics"]


@pytest.fixture(autouse=True)
def sign_in_supervisor(client, supervisor):
    client.force_login(supervisor)


def request_export(client, route, incident, **query):
    return client.get(reverse(f"console:{route}", args=[incident.id]), query)


def download_csv_rows(client, incident):
    text = request_export(client, "export-csv", incident).getvalue().decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def get_hics_html(client, incident, **query):
    return request_export(client, "export-hics", incident, **query).getvalue().decode()


def get_hics_tags(client, incident, **query):
    return re.findall(r'<th scope="row">([^<]+)', get_hics_html(client, incident, **query))


def get_export_events():
    return AuditEvent.objects.filter(action=AuditAction.INCIDENT_EXPORTED)


@pytest.mark.parametrize(
    ("route", "role"),
    [("export-csv", "receiver"), *((route, role) for route in ROUTES for role in ["responder", "transport"])],
)
def test_refuses_wrong_role(client, request, incident, route, role):
    client.force_login(request.getfixturevalue(role))

    assert request_export(client, route, incident).status_code == 403


@pytest.mark.parametrize("route", ROUTES)
def test_hides_incident_of_other_organisation(client, route):
    assert request_export(client, route, IncidentFactory()).status_code == 404
    assert not get_export_events()


@pytest.mark.parametrize(("route", "expected_detail"), [("export-csv", "CSV"), ("export-hics", "HICS 254")])
def test_audits_before_body_is_read(client, supervisor, incident, route, expected_detail):
    record = RecordFactory(incident=incident)

    request_export(client, route, incident)

    event = get_export_events().get(user_id=supervisor.id, incident_id=incident.id)
    assert (event.record_ids, event.detail) == ([record.id], expected_detail)


def test_csv_omits_record_created_after_audit(client, incident):
    response = request_export(client, "export-csv", incident)
    RecordFactory(incident=incident, tag_number="T-1001")

    assert b"T-1001" not in response.getvalue()


def test_csv_starts_with_byte_order_mark(client, incident):
    assert request_export(client, "export-csv", incident).getvalue().startswith(BOM_UTF8)


def test_csv_has_readable_labels(client, incident):
    fields = {"last_name": "Muñoz", "sex": "f", "vitals": {"hr": 0}, "status": "discharged"}
    StatusEventFactory(record=RecordFactory(incident=incident, **fields), occurred_at=EVENT_TIME)
    expected_cells = {
        "Last name": "Muñoz",
        "Sex": "Female",
        "Triage": "No triage",
        "Heart rate": "0",
        "GCS": "",
        "Disposition": "Treated and released",
        "Status time": "2025-03-14 21:05:00",
    }

    [row] = download_csv_rows(client, incident)

    assert {header: row[header] for header in expected_cells} == expected_cells


def test_csv_uses_browser_time_zone(client, incident):
    RecordFactory(incident=incident, created_at=EVENT_TIME)
    client.cookies[TIME_ZONE_COOKIE] = "America/Chicago"

    [row] = download_csv_rows(client, incident)

    assert (row["Registered time"], row["Time zone"]) == ("2025-03-14 16:05:00", "America/Chicago")


def test_orders_tags_across_batches(client, incident, monkeypatch):
    monkeypatch.setattr(exports, "BATCH_SIZE", 2)
    for tag_number in ["T-3", "T-1", "T-2"]:
        RecordFactory(incident=incident, tag_number=tag_number)

    assert [row["Tag"] for row in download_csv_rows(client, incident)] == ["T-1", "T-2", "T-3"]
    assert get_hics_tags(client, incident) == ["T-1", "T-2", "T-3"]


def test_omits_deleted_records_and_discharged_duplicates(client, incident):
    RecordFactory(incident=incident, deleted_at=EVENT_TIME)
    StatusEventFactory(record__incident=incident, disposition="duplicate")

    assert download_csv_rows(client, incident) == []
    assert get_hics_tags(client, incident) == []


@pytest.mark.parametrize(
    ("name", "expected_filename"),
    [('../Café "fire"\r\n', "tagtrail-cafe-fire-2025-03-14.csv"), ("地震", "tagtrail-2025-03-14.csv")],
)
def test_csv_filename_is_safe(client, organisation, name, expected_filename):
    incident = IncidentFactory(organisation=organisation, name=name, started_at=EVENT_TIME, closed=True)

    response = request_export(client, "export-csv", incident)

    assert response["Content-Disposition"] == f'attachment; filename="{expected_filename}"'


def test_hics_formats_name_dob_and_disposition(client, incident):
    fields = {"first_name": "Tom", "last_name": "Okafor", "dob": date(1980, 7, 4), "status": "discharged"}
    StatusEventFactory(record=RecordFactory(incident=incident, **fields), occurred_at=EVENT_TIME)

    html = get_hics_html(client, incident)

    assert all(text in html for text in ["Okafor, Tom", "07/04/1980", "Treated and released", "21:05"])


def test_hics_uses_browser_time_zone(client, incident):
    RecordFactory(incident=incident, created_at=EVENT_TIME)
    client.cookies[TIME_ZONE_COOKIE] = "America/Chicago"

    assert "03/14/2025 16:05" in get_hics_html(client, incident)


def test_hics_keeps_incident_name_that_equals_placeholder(client, organisation):
    incident = IncidentFactory(organisation=organisation, name=ROWS_PLACEHOLDER)

    assert escape(ROWS_PLACEHOLDER) in get_hics_html(client, incident)


@pytest.mark.parametrize("route", ROUTES)
def test_streams_one_query_per_batch(client, incident, monkeypatch, django_assert_num_queries, route):
    monkeypatch.setattr(exports, "BATCH_SIZE", 2)
    StatusEventFactory.create_batch(4, record__incident=incident)
    response = request_export(client, route, incident)

    with django_assert_num_queries(2):
        response.getvalue()


@pytest.mark.parametrize("kind", ["pet", "property"])
def test_hics_lists_only_people(client, incident, kind):
    RecordFactory(incident=incident, kind=kind)

    assert get_hics_tags(client, incident) == []


def test_hics_lets_supervisor_select_facility(client, incident, receiver):
    RecordFactory(incident=incident, tag_number="T-1", destination_facility=receiver.facility)
    RecordFactory(incident=incident, tag_number="T-2")

    assert get_hics_tags(client, incident) == ["T-1", "T-2"]
    assert get_hics_tags(client, incident, facility=receiver.facility_id) == ["T-1"]


@pytest.mark.parametrize("roles", [[Role.RECEIVER], [Role.RECEIVER, Role.RESPONDER]])
def test_hics_limits_receiver_to_own_facility(client, incident, receiver, roles):
    other_facility = FacilityFactory(organisation=incident.organisation)
    RecordFactory(incident=incident, tag_number="T-1", destination_facility=receiver.facility)
    RecordFactory(incident=incident, tag_number="T-2", destination_facility=other_facility)
    receiver.roles = roles
    receiver.save()
    client.force_login(receiver)

    assert get_hics_tags(client, incident, facility=other_facility.id) == ["T-1"]


def test_hics_refuses_facility_outside_incident(client, incident):
    assert request_export(client, "export-hics", incident, facility=FacilityFactory().id).status_code == 404
    assert request_export(client, "export-hics", incident, facility="invalid").status_code == 404


def test_exports_estimated_age(client, incident):
    RecordFactory(incident=incident, estimated_age=40)

    assert download_csv_rows(client, incident)[0]["Estimated age"] == "40"
    assert "about 40 years" in get_hics_html(client, incident)


def test_exports_ignore_voided_event(client, supervisor, incident):
    event = StatusEventFactory(record__incident=incident, disposition="duplicate")
    void_latest_status_event(user=supervisor, record_id=event.record_id, status_event_id=event.id, reason="Error")

    [row] = download_csv_rows(client, incident)

    assert (row["Status"], row["Status time"], row["Disposition"]) == ("Registered", "", "")
    assert "<td>Registered<br>" in get_hics_html(client, incident)
