from uuid import UUID

from django.http import FileResponse, Http404, HttpResponse
from django.shortcuts import get_object_or_404, render
from django.views.decorators.http import require_GET, require_http_methods
from rest_framework.exceptions import NotFound

from tagtrail.console.access import ConsoleRequest, can_open_records, is_supervisor, require_console_access
from tagtrail.console.actions import StaleAction, render_outcome, report_refusal
from tagtrail.console.arrival_reports.selectors import get_incident_arrival_reports
from tagtrail.console.read_audit import audit_displayed_records
from tagtrail.console.record.forms import VoidForm
from tagtrail.console.record.history import get_record_history
from tagtrail.console.record.selectors import get_linked_records, get_voidable_event
from tagtrail.records.models import StatusEvent
from tagtrail.records.permissions import can_void_status_event
from tagtrail.records.selectors import get_records_sharing_tag, get_visible_records
from tagtrail.records.services.correction import void_latest_status_event
from tagtrail.records.services.photo import PhotoVariant, open_photo


@require_console_access(can_open_records)
@require_GET
def show_record(request: ConsoleRequest, record_id: UUID) -> HttpResponse:
    records = get_visible_records(request.user).select_related(
        "incident", "destination_facility", "unit", "created_by", "updated_by"
    )
    record = get_object_or_404(records, id=record_id)
    records_sharing_tag = list(get_records_sharing_tag(request.user, record))
    linked_records = list(get_linked_records(request.user, record))
    audit_displayed_records(request, [record, *records_sharing_tag, *linked_records])
    arrival_reports = get_incident_arrival_reports(request.user, record.incident_id)
    context = {
        "record": record,
        "records_sharing_tag": records_sharing_tag,
        "assessments": record.assessments.select_related("created_by").reverse(),
        "photos": record.photos.select_related("taken_by"),
        "linked_records": linked_records,
        "arrival_reports": arrival_reports.filter(tag_number=record.tag_number or record.duplicate_tag_number),
        "observations": record.observations.select_related("created_by"),
        "voidable_event": get_voidable_event(request.user, record),
        "history": get_record_history(record),
        "can_open_board": is_supervisor(request.user),
    }
    return render(request, "console/record/record.html", context)


@require_console_access(can_void_status_event)
@require_http_methods(["GET", "POST"])
@report_refusal
def void_status_event(request: ConsoleRequest, status_event_id: UUID) -> HttpResponse:
    event = get_object_or_404(StatusEvent, id=status_event_id, record__in=get_visible_records(request.user))
    if event.is_voided:
        raise StaleAction("This status was already voided.")
    form = VoidForm(request.POST or None)
    if not form.is_valid():
        return render(request, "console/record/void_form.html", {"form": form, "event": event})
    void_latest_status_event(
        user=request.user, record_id=event.record_id, status_event_id=event.id, reason=form.cleaned_data["reason"]
    )
    return render_outcome(request, f"“{event.get_to_status_display()}” voided.", is_success=True)


@require_console_access(can_open_records)
@require_GET
def download_photo(request: ConsoleRequest, photo_id: UUID, variant: PhotoVariant) -> FileResponse:
    try:
        file = open_photo(user=request.user, photo_id=photo_id, variant=variant)
    except NotFound as error:
        raise Http404 from error
    return FileResponse(file, content_type="image/jpeg")
