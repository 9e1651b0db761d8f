from typing import Any
from uuid import UUID

from django.core.paginator import Paginator
from django.http import HttpResponse
from django.shortcuts import get_object_or_404, render
from django.utils.http import urlencode
from django.views.decorators.http import require_GET, require_http_methods
from django_htmx.http import replace_url

from tagtrail.console.access import ConsoleRequest, is_supervisor, require_console_access
from tagtrail.console.arrival_reports.selectors import get_open_arrival_reports
from tagtrail.console.incidents.counts import build_facility_loads, build_triage_tiles
from tagtrail.console.incidents.forms import RecordFilterForm
from tagtrail.console.incidents.selectors import (
    filter_records,
    get_attention_groups,
    get_listed_incidents,
    get_record_rows,
    get_sorted_record_ids,
)
from tagtrail.console.read_audit import audit_displayed_records
from tagtrail.incidents.models import IncidentStatus
from tagtrail.incidents.selectors import get_participant_facilities, get_visible_incidents
from tagtrail.records.models import RecordStatus
from tagtrail.reports.selectors import get_counted_records, get_incident_summary

INCIDENT_PAGE_SIZE = 20
RECORD_PAGE_SIZE = 25
MAX_ARRIVAL_REPORT_COUNT = 10


@require_console_access(is_supervisor)
@require_GET
def show_incident_list(request: ConsoleRequest) -> HttpResponse:
    closed_incidents = get_listed_incidents(request.user, IncidentStatus.CLOSED)
    context = {
        "active_incidents": get_listed_incidents(request.user, IncidentStatus.ACTIVE),
        "page": Paginator(closed_incidents, INCIDENT_PAGE_SIZE).get_page(request.GET.get("page")),
    }
    return render(request, "console/incidents/list.html", context)


@require_console_access(is_supervisor, allow_idle=True)
@require_http_methods(["GET", "POST"])
def show_incident_board(request: ConsoleRequest, incident_id: UUID) -> HttpResponse:
    incident = get_object_or_404(get_visible_incidents(request.user), id=incident_id)
    facilities = get_participant_facilities(incident).order_by("name")
    parameters = _get_filter_parameters(request)
    form = RecordFilterForm(parameters, facilities=facilities)
    records = get_counted_records(request.user, incident.id)

    matches = filter_records(records, form.cleaned_data) if form.is_valid() else records.none()
    page = Paginator(get_sorted_record_ids(matches), RECORD_PAGE_SIZE).get_page(parameters.get("page"))
    rows = get_record_rows(page.object_list)
    attention_groups = get_attention_groups(records)
    attention_rows = [row for group in attention_groups for row in group.rows]
    open_reports = get_open_arrival_reports(request.user, incident.id)
    listed_reports = open_reports[:MAX_ARRIVAL_REPORT_COUNT]
    reported_records = [match.record for open_report in listed_reports for match in open_report.matches]
    audit_displayed_records(request, [row.record for row in rows + attention_rows] + reported_records)

    summary = get_incident_summary(request.user, incident.id)
    context = {
        "incident": incident,
        "form": form,
        "page": page,
        "rows": rows,
        "attention_groups": attention_groups,
        "open_reports": listed_reports,
        "unlisted_report_count": len(open_reports) - len(listed_reports),
        "can_resolve_reports": incident.status == IncidentStatus.ACTIVE and not request.is_idle,
        "summary": summary,
        "tiles": build_triage_tiles(summary.people),
        "status_counts": [(status.label, summary.people.by_status[status]) for status in RecordStatus],
        "facility_loads": build_facility_loads(summary, facilities, incident.capacities.all()),
    }
    response = render(request, "console/incidents/board.html", context)
    board_url = _build_board_url(request.path, form, page.number)
    return response if board_url == request.htmx.current_url_abs_path else replace_url(response, board_url)


def _get_filter_parameters(request: ConsoleRequest) -> dict[str, Any]:
    """Search text is patient data: it comes only from a POST body, and an idle session cannot probe names with it."""
    parameters = request.POST if request.method == "POST" else request.GET
    return {**parameters.dict(), "search": "" if request.is_idle else request.POST.get("search", "")}


def _build_board_url(path: str, form: RecordFilterForm, page_number: int) -> str:
    """Return the URL that restores the filters, except the search text, after a reload or a visit to a record."""
    parameters = {name: value for name, value in form.cleaned_data.items() if value and name != "search"}
    if page_number > 1:
        parameters["page"] = page_number
    return f"{path}?{urlencode(parameters)}" if parameters else path
