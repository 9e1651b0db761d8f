from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import UUID, uuid4

from django.http import HttpResponse
from django.shortcuts import get_object_or_404, render
from django.views.decorators.http import require_http_methods, require_POST

from tagtrail.console.access import ConsoleRequest, is_receiver, require_console_access
from tagtrail.console.inbox.forms import DischargeForm, DivertForm
from tagtrail.console.inbox.responses import NO_LONGER_COMING_MESSAGE, render_outcome
from tagtrail.console.inbox.selectors import get_facility_records
from tagtrail.incidents.exceptions import IncidentClosed
from tagtrail.organisations.models import Facility
from tagtrail.records.exceptions import StaleStatus
from tagtrail.records.models import (
    OPEN_NOTIFICATION_STATUSES,
    PRE_ARRIVAL_STATUSES,
    Notification,
    NotificationStatus,
    RecordStatus,
    TrackingRecord,
)
from tagtrail.records.selectors import get_visible_notifications
from tagtrail.records.services.facility import set_facility_diversion
from tagtrail.records.services.reply import reply_to_notification
from tagtrail.records.services.status_event import create_status_event


class StaleAction(Exception):
    """The page was out of date. The message is shown to the user."""


def report_refusal(view: Callable[..., HttpResponse]) -> Callable[..., HttpResponse]:
    @wraps(view)
    def call_view(request: ConsoleRequest, **kwargs: Any) -> HttpResponse:
        try:
            return view(request, **kwargs)
        except StaleAction as error:
            reason = str(error)
        except StaleStatus:
            reason = "The status of this patient has changed."
        except IncidentClosed:
            reason = "The incident is closed."
        return render_outcome(request, f"Not saved. {reason}", is_success=False)

    return call_view


@require_POST
@require_console_access(is_receiver)
@report_refusal
def confirm_notification(request: ConsoleRequest, notification_id: UUID) -> HttpResponse:
    notification = _get_notification(request, notification_id)
    _send_reply(request, notification, NotificationStatus.CONFIRMED)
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
    _send_reply(request, notification, NotificationStatus.DIVERTED, form.cleaned_data["value"])
    return _render_success(request, notification.record, "diverted")


@require_POST
@require_console_access(is_receiver)
@report_refusal
def receive_record(request: ConsoleRequest, record_id: UUID) -> HttpResponse:
    record = get_object_or_404(get_facility_records(request.user), id=record_id)
    _apply_transition(request, record, RecordStatus.ARRIVED, RecordStatus.RECEIVED)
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
    _apply_transition(request, record, RecordStatus.RECEIVED, RecordStatus.DISCHARGED, form.cleaned_data["value"])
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
    notifications = get_visible_notifications(request.user).select_related("record")
    notification = get_object_or_404(notifications, id=notification_id, facility=request.user.facility_id)
    if notification.record.destination_facility_id != notification.facility_id:
        raise StaleAction(NO_LONGER_COMING_MESSAGE)
    if notification.status not in OPEN_NOTIFICATION_STATUSES:
        raise StaleAction("This notification was replaced. Check the patient in the list.")
    return notification


def _send_reply(request: ConsoleRequest, notification: Notification, status: str, reply: str | None = None) -> None:
    try:
        reply_to_notification(user=request.user, notification_id=notification.id, status=status, reply=reply)
    except StaleStatus as error:
        if notification.record.status not in PRE_ARRIVAL_STATUSES:
            raise StaleAction("This patient has already arrived.") from error
        raise


def _apply_transition(
    request: ConsoleRequest, record: TrackingRecord, from_status: str, to_status: str, disposition: str | None = None
) -> None:
    event = create_status_event(
        user=request.user,
        record_id=record.id,
        event_id=uuid4(),
        from_status=from_status,
        to_status=to_status,
        disposition=disposition,
    )
    if event is None:
        raise StaleAction(f"This patient was already {to_status}.")


def _render_success(request: ConsoleRequest, record: TrackingRecord, outcome: str) -> HttpResponse:
    return render_outcome(request, f"{record.tag_number or 'Patient'} {outcome}.", is_success=True)
