from uuid import UUID

from django.http import Http404, StreamingHttpResponse
from django.shortcuts import get_object_or_404
from django.template.loader import render_to_string
from django.utils import timezone
from django.views.decorators.http import require_GET

from tagtrail.console.access import ConsoleRequest, can_open_records, is_supervisor, require_console_access
from tagtrail.console.exports.hics import ROWS_PLACEHOLDER, stream_hics_page
from tagtrail.console.exports.incident_csv import build_csv_filename, stream_csv
from tagtrail.incidents.models import Incident
from tagtrail.incidents.selectors import get_participant_facilities, get_visible_incidents
from tagtrail.organisations.models import Facility
from tagtrail.reports.exports import export_hics_records, export_incident_records


@require_GET
@require_console_access(is_supervisor)
def download_csv(request: ConsoleRequest, incident_id: UUID) -> StreamingHttpResponse:
    incident = get_object_or_404(get_visible_incidents(request.user), id=incident_id)
    export = export_incident_records(user=request.user, incident=incident)
    return StreamingHttpResponse(
        stream_csv(export.batches, timezone.get_current_timezone()),
        content_type="text/csv; charset=utf-8",
        headers={"Content-Disposition": f'attachment; filename="{build_csv_filename(incident)}"'},
    )


@require_GET
@require_console_access(can_open_records)
def show_hics_form(request: ConsoleRequest, incident_id: UUID) -> StreamingHttpResponse:
    incident = get_object_or_404(get_visible_incidents(request.user), id=incident_id)
    facility = _get_selected_facility(request, incident) if is_supervisor(request.user) else request.user.facility
    export = export_hics_records(user=request.user, incident=incident, facility=facility)
    context = {
        "incident": incident,
        "facility": facility,
        "is_supervisor": is_supervisor(request.user),
        "facility_options": get_participant_facilities(incident).order_by("name"),
        "row_count": export.record_count,
        "rows_placeholder": ROWS_PLACEHOLDER,
        "prepared_at": timezone.now(),
    }
    page_html = render_to_string("console/exports/hics.html", context, request)
    return StreamingHttpResponse(stream_hics_page(page_html, export.batches, timezone.get_current_timezone()))


def _get_selected_facility(request: ConsoleRequest, incident: Incident) -> Facility | None:
    facility_id = request.GET.get("facility")
    if not facility_id:
        return None
    try:
        return get_object_or_404(get_participant_facilities(incident), id=UUID(facility_id))
    except ValueError:
        raise Http404("The facility parameter is not a UUID.") from None
