from typing import Any

from django.contrib.admin.views.main import ChangeList
from django.http import HttpRequest


class ConsoleChangeList(ChangeList):
    """Paginates by the `page` query parameter, which the console's pagination links set."""

    def get_filters_params(self, params: dict[str, Any] | None = None) -> dict[str, Any]:
        return {name: values for name, values in super().get_filters_params(params).items() if name != "page"}

    def get_results(self, request: HttpRequest) -> None:
        super().get_results(request)
        self.page = self.paginator.get_page(request.GET.get("page"))
        self.result_list = self.page.object_list
