from django.core.paginator import Paginator
from django.http import HttpResponse
from django.shortcuts import get_object_or_404, render
from django.views.decorators.http import require_GET, require_http_methods

from tagtrail.console.access import ConsoleRequest, can_audit, require_console_access
from tagtrail.console.audit.forms import AuditFilterForm
from tagtrail.console.audit.rows import get_audit_rows, get_tag_numbers
from tagtrail.console.audit.selectors import get_audit_page, get_visible_audit_events

RECORDS_PER_PAGE = 200


@require_http_methods(["GET", "POST"])
@require_console_access(can_audit)
def show_audit_log(request: ConsoleRequest) -> HttpResponse:
    # Filters are posted, which keeps tag numbers out of URLs and access logs.
    form = AuditFilterForm(request.POST)
    if not form.is_valid():
        return render(request, "console/audit/log.html", {"form": form})

    audit_filter = form.build_filter()
    page = get_audit_page(
        request.user, audit_filter, before=form.cleaned_data["before"], after=form.cleaned_data["after"]
    )
    rows = get_audit_rows(page.event_ids, audit_filter.record_ids)
    return render(request, "console/audit/log.html", {"form": form, "page": page, "rows": rows})


@require_GET
@require_console_access(can_audit)
def show_audit_event(request: ConsoleRequest, event_id: int) -> HttpResponse:
    event = get_object_or_404(get_visible_audit_events(request.user), id=event_id)
    page = Paginator(event.record_ids, RECORDS_PER_PAGE).get_page(request.GET.get("page"))
    context = {"rows": get_audit_rows([event.id]), "page": page, "tag_numbers": get_tag_numbers(list(page))}
    return render(request, "console/audit/event.html", context)
