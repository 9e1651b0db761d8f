from typing import Any

from django.contrib.admin import SimpleListFilter
from django.db.models import QuerySet
from django.http import HttpRequest

from tagtrail.accounts.groups import ConsoleGroup
from tagtrail.accounts.models import Role, User
from tagtrail.administration.sections.user_forms import ROLE_CHOICES


class AccessFilter(SimpleListFilter):
    title = "Access"
    parameter_name = "access"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, Any]]:
        return [*ROLE_CHOICES, *ConsoleGroup.choices]

    def queryset(self, request: HttpRequest, queryset: QuerySet[User]) -> QuerySet[User]:
        if self.value() in Role.values:
            return queryset.filter(roles__contains=[self.value()])
        if self.value() in ConsoleGroup.values:
            return queryset.filter(groups__name=self.value())
        return queryset


class StatusFilter(SimpleListFilter):
    title = "Status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("active", "Active or invited"), ("deactivated", "Deactivated")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[User]) -> QuerySet[User]:
        return queryset.filter(is_active=self.value() == "active") if self.value() else queryset
