from typing import Any
from uuid import UUID

from django.core.exceptions import BadRequest
from django.core.paginator import Paginator
from django.http import HttpResponse
from django.shortcuts import render
from django.utils import timezone
from django.views.decorators.http import require_GET, require_http_methods

from tagtrail.console.access import ConsoleRequest, is_receiver, require_console_access
from tagtrail.console.actions import render_outcome
from tagtrail.console.inbox import selectors
from tagtrail.console.inbox.alerts import get_inbox_alert
from tagtrail.console.inbox.former_patients import MAX_LISTED_COUNT, read_former_patients
from tagtrail.console.inbox.forms import InboxFilterForm
from tagtrail.console.inbox.handover import NO_LONGER_COMING_MESSAGE
from tagtrail.console.read_audit import audit_displayed_records
from tagtrail.incidents.selectors import get_recent_incidents
from tagtrail.records.preloading import preload_relations

PAGE_SIZE = 25
MAX_ARRIVAL_REPORT_COUNT = 10
DEFAULT_FILTERS = {"section": selectors.Section.INCOMING, "page": 1, "query": ""}


@require_http_methods(["GET", "POST"])
@require_console_access(is_receiver, allow_idle=True)
def show_inbox(request: ConsoleRequest) -> HttpResponse:
    """GET returns the page. POST takes the filter form and returns the live region."""
    if request.method == "GET":
        filters = {**DEFAULT_FILTERS, "alerts_since": timezone.now()}
        return render(request, "console/inbox/index.html", _build_inbox_context(request, filters))

    form = InboxFilterForm(request.POST)
    if not form.is_valid():
        raise BadRequest(f"Invalid inbox filter fields: {', '.join(form.errors)}.")
    return render(request, "console/inbox/live.html", _build_inbox_context(request, form.cleaned_data))


def _build_inbox_context(request: ConsoleRequest, filters: dict[str, Any]) -> dict[str, Any]:
    user = request.user
    facility_records = selectors.get_facility_records(user)
    if request.is_idle:
        # An unattended desk shows who is due next, and a match would reveal a name that it hides.
        filters = filters | DEFAULT_FILTERS
    records = selectors.filter_records(facility_records, filters["query"])
    counts = selectors.count_records_by_section(records)
    page = Paginator(selectors.get_section_records(records, filters["section"]), PAGE_SIZE).get_page(filters["page"])
    audit_displayed_records(request, page)
    entries = [selectors.build_inbox_entry(record) for record in page]
    return {
        **filters,
        "facility": user.facility,
        "section_counts": [(section, counts[section]) for section in selectors.Section],
        "page": page,
        "entries": entries,
        "can_select": not request.is_idle and any(entry.selection_id for entry in entries),
        "incident_capacities": selectors.get_incident_capacities(user),
        "arrival_reports": selectors.get_facility_arrival_reports(user)[:MAX_ARRIVAL_REPORT_COUNT],
        "arrival_report_limit": MAX_ARRIVAL_REPORT_COUNT,
        "former_patients": read_former_patients(request),
        "former_patient_limit": MAX_LISTED_COUNT,
        "alert": get_inbox_alert(user, filters["alerts_since"]),
        "incidents": get_recent_incidents(user).filter(id__in=facility_records.values("incident")),
    }


@require_GET
@require_console_access(is_receiver)
def show_details(request: ConsoleRequest, record_id: UUID) -> HttpResponse:
    record = selectors.get_facility_records(request.user).filter(id=record_id).first()
    if record is None:
        return render_outcome(request, NO_LONGER_COMING_MESSAGE, is_success=False)
    preload_relations([record])
    audit_displayed_records(request, [record])
    return render(request, "console/inbox/details.html", {"record": record})
