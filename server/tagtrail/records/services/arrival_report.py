from datetime import datetime
from itertools import pairwise
from uuid import UUID, uuid4

from django.db import transaction
from rest_framework.exceptions import NotFound, PermissionDenied

from tagtrail.accounts.models import User
from tagtrail.audit.models import AuditAction
from tagtrail.core.change_events import publish_handover_change
from tagtrail.core.timestamps import clamp_device_time
from tagtrail.incidents.models import ArrivalReport, ArrivalReportStatus
from tagtrail.incidents.permissions import can_resolve_arrival_report, get_receiver_facility_id
from tagtrail.incidents.services import allocate_revisions, audit_incident, check_incident_active, lock_incident
from tagtrail.records.exceptions import StaleStatus
from tagtrail.records.models import PRE_ARRIVAL_STATUSES, RecordStatus, TrackingRecord
from tagtrail.records.selectors import get_reported_records
from tagtrail.records.services.record import assign_unit
from tagtrail.records.services.status_event import create_status_event

STATUSES_UNTIL_ARRIVAL: tuple[str, ...] = (*PRE_ARRIVAL_STATUSES, RecordStatus.ARRIVED)


@transaction.atomic
def create_arrival_report(
    *, user: User, incident_id: UUID, report_id: UUID, tag_number: str, reported_at: datetime | None = None
) -> ArrivalReport:
    """Report a normalized `tag_number` at the user's facility. Repeating an id changes nothing.

    No record is read, so neither the result nor the duration reveals whether the tag exists.
    """
    incident = lock_incident(user=user, incident_id=incident_id)
    facility_id = get_receiver_facility_id(user)
    if facility_id is None:
        raise PermissionDenied("Reporting an arrival requires the receiver role and a facility.")
    check_incident_active(incident)

    report, is_created = ArrivalReport.objects.get_or_create(
        id=report_id,
        defaults={
            "incident": incident,
            "facility_id": facility_id,
            "tag_number": tag_number,
            "reported_by": user,
            "reported_at": clamp_device_time(reported_at),
        },
    )
    if (report.incident_id, report.facility_id) != (incident.id, facility_id):
        raise PermissionDenied(f"Arrival report {report_id} belongs to another incident or facility.")
    if is_created:
        _save_report_revision(user, report, AuditAction.ARRIVAL_REPORTED)
    return report


@transaction.atomic
def resolve_arrival_report(*, user: User, report_id: UUID, status: str) -> ArrivalReport:
    """Set `status` to confirmed or dismissed without changing a record. A resolved report keeps its status."""
    report = _lock_report(user, report_id)
    _save_resolution(user, report, status)
    return report


@transaction.atomic
def confirm_arrival(*, user: User, report_id: UUID, record_id: UUID) -> ArrivalReport:
    """Move `record_id`, one of `get_reported_records`, to arrived at the report's facility and confirm the report."""
    report = _lock_report(user, report_id)
    if report.status == ArrivalReportStatus.CONFIRMED:
        return report
    if report.status == ArrivalReportStatus.DISMISSED:
        raise StaleStatus(f"Arrival report {report_id} was dismissed.")
    record = get_reported_records(user, report).filter(id=record_id).first()
    if record is None:
        raise NotFound(f"Record {record_id} does not have the tag number of arrival report {report_id}.")

    if record.status in PRE_ARRIVAL_STATUSES:
        _create_arrival_transitions(user, record, report)
    elif record.destination_facility_id != report.facility_id:
        raise StaleStatus(f"Record {record.id} has status {record.status} outside facility {report.facility_id}.")
    _save_resolution(user, report, ArrivalReportStatus.CONFIRMED)
    return report


def _lock_report(user: User, report_id: UUID) -> ArrivalReport:
    if not can_resolve_arrival_report(user):
        raise PermissionDenied("Resolving an arrival report requires the supervisor role.")
    reports = ArrivalReport.objects.filter(id=report_id)
    incident_id = reports.values_list("incident_id", flat=True).first()
    if incident_id is None:
        raise NotFound(f"Arrival report {report_id} was not found.")

    incident = lock_incident(user=user, incident_id=incident_id)
    check_incident_active(incident)
    return incident.arrival_reports.get(id=report_id)


def _create_arrival_transitions(user: User, record: TrackingRecord, report: ArrivalReport) -> None:
    # Each transition logs the record's unit, which must not be one that never carried the patient.
    departures = record.status_events.exclude_voided().filter(to_status=RecordStatus.IN_TRANSPORT)
    if record.unit_id and not departures.filter(unit=record.unit_id).exists():
        assign_unit(user=user, record_id=record.id, unit_id=None)
    for from_status, to_status in pairwise(STATUSES_UNTIL_ARRIVAL[STATUSES_UNTIL_ARRIVAL.index(record.status) :]):
        create_status_event(
            user=user,
            record_id=record.id,
            event_id=uuid4(),
            from_status=from_status,
            to_status=to_status,
            facility_id=report.facility_id,
        )
    # Each transition advanced the revision through its own instance of the incident.
    report.incident.refresh_from_db()


def _save_resolution(user: User, report: ArrivalReport, status: str) -> None:
    if report.status != ArrivalReportStatus.OPEN:
        return
    report.status = status
    report.save(update_fields=["status"])
    action = AuditAction.ARRIVAL_CONFIRMED if status == ArrivalReportStatus.CONFIRMED else AuditAction.ARRIVAL_DISMISSED
    _save_report_revision(user, report, action)


def _save_report_revision(user: User, report: ArrivalReport, action: AuditAction) -> None:
    """Advance the locked incident's revision, wake the facility and the supervisors, and audit `action`."""
    incident = report.incident
    [incident.arrival_report_revision] = allocate_revisions(incident, 1)
    incident.save(update_fields=["arrival_report_revision"])
    publish_handover_change([report.facility_id, *incident.participants.values_list("id", flat=True)])
    audit_incident(user, incident, action)
