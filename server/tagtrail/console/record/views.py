from uuid import UUID

from django.http import FileResponse, Http404, HttpResponse
from django.shortcuts import get_object_or_404, render
from django.views.decorators.http import require_GET
from rest_framework.exceptions import NotFound

from tagtrail.console.access import ConsoleRequest, can_open_records, is_supervisor, require_console_access
from tagtrail.console.read_audit import audit_displayed_records
from tagtrail.console.record.history import get_record_history
from tagtrail.records.selectors import get_records_sharing_tag, get_visible_records
from tagtrail.records.services.photo import PhotoVariant, open_photo


@require_console_access(can_open_records)
@require_GET
def show_record(request: ConsoleRequest, record_id: UUID) -> HttpResponse:
    records = get_visible_records(request.user).select_related(
        "incident", "destination_facility", "unit", "created_by", "updated_by"
    )
    record = get_object_or_404(records, id=record_id)
    records_sharing_tag = list(get_records_sharing_tag(request.user, record))
    audit_displayed_records(request, [record, *records_sharing_tag])
    context = {
        "record": record,
        "records_sharing_tag": records_sharing_tag,
        "assessments": record.assessments.select_related("created_by").reverse(),
        "photos": record.photos.select_related("taken_by"),
        "history": get_record_history(record),
        "can_open_board": is_supervisor(request.user),
    }
    return render(request, "console/record/record.html", context)


@require_console_access(can_open_records)
@require_GET
def download_photo(request: ConsoleRequest, photo_id: UUID, variant: PhotoVariant) -> FileResponse:
    try:
        file = open_photo(user=request.user, photo_id=photo_id, variant=variant)
    except NotFound as error:
        raise Http404 from error
    return FileResponse(file, content_type="image/jpeg")
