from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404, render
from django.views.decorators.http import require_http_methods, require_POST

from tagtrail.console.access import ConsoleRequest, is_receiver, require_console_access
from tagtrail.console.actions import render_outcome, report_refusal
from tagtrail.console.inbox.forms import DischargeForm, DivertForm
from tagtrail.console.inbox.handover import apply_transition, check_notification_current, send_reply
from tagtrail.console.inbox.selectors import get_facility_notifications, get_facility_records
from tagtrail.organisations.models import Facility
from tagtrail.records.models import (
    Notification,
    NotificationStatus,
    RecordStatus,
    TrackingRecord,
)
from tagtrail.records.services.facility import set_facility_diversion


@require_POST
@require_console_access(is_receiver)
@report_refusal
def confirm_notification(request: ConsoleRequest, notification_id: UUID) -> HttpResponse:
    notification = _get_notification(request, notification_id)
    send_reply(request.user, notification, NotificationStatus.CONFIRMED)
    return _render_success(request, notification.record, "confirmed")


@require_http_methods(["GET", "POST"])
@require_console_access(is_receiver)
@report_refusal
def divert_notification(request: ConsoleRequest, notification_id: UUID) -> HttpResponse:
    notification = _get_notification(request, notification_id)
    form = DivertForm(request.POST or None)
    if not form.is_valid():
        return render(
            request, "console/inbox/action_form.html", {"form": form, "record": notification.record, "action": "Divert"}
        )
    send_reply(request.user, notification, NotificationStatus.DIVERTED, form.cleaned_data["value"])
    return _render_success(request, notification.record, "diverted")


@require_POST
@require_console_access(is_receiver)
@report_refusal
def receive_record(request: ConsoleRequest, record_id: UUID) -> HttpResponse:
    record = get_object_or_404(get_facility_records(request.user), id=record_id)
    apply_transition(request.user, record, RecordStatus.ARRIVED, RecordStatus.RECEIVED)
    return _render_success(request, record, "received")


@require_http_methods(["GET", "POST"])
@require_console_access(is_receiver)
@report_refusal
def discharge_record(request: ConsoleRequest, record_id: UUID) -> HttpResponse:
    record = get_object_or_404(get_facility_records(request.user), id=record_id)
    form = DischargeForm(request.POST or None)
    if not form.is_valid():
        return render(
            request, "console/inbox/action_form.html", {"form": form, "record": record, "action": "Discharge"}
        )
    apply_transition(request.user, record, RecordStatus.RECEIVED, RecordStatus.DISCHARGED, form.cleaned_data["value"])
    return _render_success(request, record, "discharged")


@require_POST
@require_console_access(is_receiver)
def set_diversion(request: ConsoleRequest) -> HttpResponse:
    facility = get_object_or_404(Facility, id=request.user.facility_id)
    diversion = request.POST.get("diversion") == "on"
    set_facility_diversion(user=request.user, facility_id=facility.id, diversion=diversion)
    return render_outcome(request, f"{facility.name} is {'on diversion' if diversion else 'open'}.", is_success=True)


def _get_notification(request: ConsoleRequest, notification_id: UUID) -> Notification:
    """Refuse a former destination before any template can read the record."""
    notification = get_object_or_404(get_facility_notifications(request.user), id=notification_id)
    check_notification_current(notification)
    return notification


def _render_success(request: ConsoleRequest, record: TrackingRecord, outcome: str) -> HttpResponse:
    return render_outcome(request, f"{record.tag_number or 'Patient'} {outcome}.", is_success=True)
