"""The facility's statements about an incident: its capacity and its arrival reports."""

from uuid import UUID, uuid4

from django.http import HttpResponse
from django.shortcuts import get_object_or_404, render
from django.views.decorators.http import require_http_methods

from tagtrail.console.access import ConsoleRequest, is_receiver, require_console_access
from tagtrail.console.actions import render_outcome, report_refusal
from tagtrail.console.inbox.forms import ArrivalReportForm, CapacityForm
from tagtrail.console.inbox.selectors import get_active_incidents, get_facility_arrival_reports, get_facility_capacities
from tagtrail.incidents.models import CAPACITY_CATEGORIES, ArrivalReportStatus
from tagtrail.incidents.selectors import get_visible_incidents
from tagtrail.records.services.arrival_report import create_arrival_report
from tagtrail.records.services.capacity import set_capacity


@require_http_methods(["GET", "POST"])
@require_console_access(is_receiver)
@report_refusal
def edit_capacity(request: ConsoleRequest, incident_id: UUID) -> HttpResponse:
    incident = get_object_or_404(get_visible_incidents(request.user), id=incident_id)
    limits = get_facility_capacities(request.user).filter(incident=incident).values(*CAPACITY_CATEGORIES).first()
    form = CapacityForm(request.POST or None, initial=limits)
    if not form.is_valid():
        return render(request, "console/inbox/capacity_form.html", {"form": form, "incident": incident})
    set_capacity(user=request.user, incident_id=incident.id, **form.cleaned_data)
    return render_outcome(request, f"Capacity saved for {incident.name}.", is_success=True)


@require_http_methods(["GET", "POST"])
@require_console_access(is_receiver)
@report_refusal
def report_arrival(request: ConsoleRequest) -> HttpResponse:
    form = ArrivalReportForm(request.POST or None, incidents=get_active_incidents(request.user))
    if not form.is_valid():
        return render(request, "console/inbox/arrival_report_form.html", {"form": form})

    incident, tag_number = form.cleaned_data["incident"], form.cleaned_data["tag_number"]
    open_reports = get_facility_arrival_reports(request.user).filter(status=ArrivalReportStatus.OPEN)
    if not open_reports.filter(incident=incident, tag_number=tag_number).exists():
        create_arrival_report(user=request.user, incident_id=incident.id, report_id=uuid4(), tag_number=tag_number)
    return render_outcome(request, f"{tag_number} reported. A supervisor will confirm it.", is_success=True)
