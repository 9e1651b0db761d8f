"""Confirms or receives the selected patients. Each is its own write, so a refusal skips only that patient."""

from uuid import UUID

from django.core.exceptions import BadRequest
from django.http import HttpResponse
from django.template.defaultfilters import pluralize
from django.views.decorators.http import require_POST

from tagtrail.console.access import ConsoleRequest, is_receiver, require_console_access
from tagtrail.console.actions import StaleAction, render_outcome
from tagtrail.console.formatting import format_record_tag
from tagtrail.console.inbox.handover import apply_transition, check_notification_current, send_reply
from tagtrail.console.inbox.selectors import get_facility_notifications, get_facility_records
from tagtrail.records.models import NotificationStatus, RecordStatus


@require_POST
@require_console_access(is_receiver)
def confirm_selected(request: ConsoleRequest) -> HttpResponse:
    selected_ids = _get_selected_ids(request)
    notifications = get_facility_notifications(request.user).filter(id__in=selected_ids)
    refusals = []
    for notification in notifications:
        try:
            check_notification_current(notification)
            send_reply(request.user, notification, NotificationStatus.CONFIRMED)
        except StaleAction as error:
            refusals.append(f"{format_record_tag(notification.record)}: {error}")
    return _render_group_outcome(request, "confirmed", len(selected_ids), len(notifications), refusals)


@require_POST
@require_console_access(is_receiver)
def receive_selected(request: ConsoleRequest) -> HttpResponse:
    selected_ids = _get_selected_ids(request)
    records = get_facility_records(request.user).filter(id__in=selected_ids).order_by("tag_number")
    refusals = []
    for record in records:
        try:
            apply_transition(request.user, record, RecordStatus.ARRIVED, RecordStatus.RECEIVED)
        except StaleAction as error:
            refusals.append(f"{format_record_tag(record)}: {error}")
    return _render_group_outcome(request, "received", len(selected_ids), len(records), refusals)


def _get_selected_ids(request: ConsoleRequest) -> set[UUID]:
    try:
        return {UUID(value) for value in request.POST.getlist("selected")}
    except ValueError:
        raise BadRequest("A value of the selected parameter is not a UUID.") from None


def _render_group_outcome(
    request: ConsoleRequest, outcome: str, selected_count: int, visible_count: int, refusals: list[str]
) -> HttpResponse:
    if not selected_count:
        return render_outcome(request, "Select at least one patient.", is_success=False)
    saved_count = visible_count - len(refusals)
    lines = [f"{saved_count} patient{pluralize(saved_count)} {outcome}.", *(f"Skipped {text}" for text in refusals)]
    if hidden_count := selected_count - visible_count:
        lines.append(f"Skipped {hidden_count} patient{pluralize(hidden_count)} no longer listed at your facility.")
    return render_outcome(request, "\n".join(lines), is_success=saved_count == selected_count)
