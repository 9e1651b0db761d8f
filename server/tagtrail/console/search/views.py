from django.http import HttpResponse
from django.shortcuts import render
from django.views.decorators.debug import sensitive_post_parameters
from django.views.decorators.http import require_http_methods

from tagtrail.console.access import ConsoleRequest, can_search, require_console_access
from tagtrail.console.search.forms import PersonSearchForm
from tagtrail.records.services.person_search import search_people


@sensitive_post_parameters("query")
@require_http_methods(["GET", "POST"])
@require_console_access(can_search)
def show_search(request: ConsoleRequest) -> HttpResponse:
    """The query arrives by POST, which keeps names out of access logs and the browser's history."""
    form = PersonSearchForm(request.POST or None)
    result = search_people(user=request.user, query=form.cleaned_data["query"]) if form.is_valid() else None
    template_name = "console/search/content.html" if request.htmx else "console/search/index.html"
    return render(request, template_name, {"form": form, "result": result})
