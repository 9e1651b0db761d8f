from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.views.decorators.http import require_POST
from rest_framework.exceptions import NotFound

from tagtrail.console.access import ConsoleRequest, is_supervisor, require_console_access
from tagtrail.console.actions import StaleAction, render_outcome, report_refusal
from tagtrail.incidents.models import ArrivalReportStatus
from tagtrail.incidents.selectors import get_visible_arrival_reports
from tagtrail.records.services.arrival_report import confirm_arrival, resolve_arrival_report


@require_POST
@require_console_access(is_supervisor)
@report_refusal
def confirm_report(request: ConsoleRequest, report_id: UUID, record_id: UUID) -> HttpResponse:
    report = get_object_or_404(get_visible_arrival_reports(request.user), id=report_id)
    if report.status == ArrivalReportStatus.DISMISSED:
        raise StaleAction("This walk-in was already dismissed.")
    try:
        confirm_arrival(user=request.user, report_id=report.id, record_id=record_id)
    except NotFound as error:
        raise StaleAction("That record no longer has this tag.") from error
    return render_outcome(request, f"{report.tag_number} arrived at {report.facility.name}.", is_success=True)


@require_POST
@require_console_access(is_supervisor)
@report_refusal
def dismiss_report(request: ConsoleRequest, report_id: UUID) -> HttpResponse:
    report = get_object_or_404(get_visible_arrival_reports(request.user), id=report_id)
    report = resolve_arrival_report(user=request.user, report_id=report.id, status=ArrivalReportStatus.DISMISSED)
    if report.status == ArrivalReportStatus.CONFIRMED:
        raise StaleAction("This walk-in was already confirmed.")
    return render_outcome(request, f"Walk-in {report.tag_number} dismissed.", is_success=True)
