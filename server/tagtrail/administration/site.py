from typing import Any

from django.contrib.admin import AdminSite
from django.http import HttpRequest
from django.urls import URLPattern, URLResolver, include, path
from django.views.generic import RedirectView

from tagtrail.accounts.models import DeviceSession, User
from tagtrail.administration.sections.device_sessions import DeviceSessionAdmin
from tagtrail.administration.sections.incidents import IncidentAdmin
from tagtrail.administration.sections.organisation import OrganisationAdmin
from tagtrail.administration.sections.resources import FacilityAdmin, UnitAdmin
from tagtrail.administration.sections.users import UserAdmin
from tagtrail.console.access import is_administrator, require_console_access
from tagtrail.incidents.models import Incident
from tagtrail.organisations.models import Facility, Organisation, Unit


class AdministrationSite(AdminSite):
    """Admits the administrator group through the console's sign-in. `is_staff` and `is_superuser` grant nothing."""

    def admin_view(self, view: Any, cacheable: bool = False) -> Any:
        return require_console_access(is_administrator)(view)

    def get_urls(self) -> list[URLPattern | URLResolver]:
        # Omits the stock views: login bypasses the sign-in policy, and view_on_site reads any model's rows.
        index_view = RedirectView.as_view(pattern_name="admin:accounts_user_changelist")
        return [
            path("", self.admin_view(index_view), name="index"),
            *(path(f"{section.opts.model_name}/", include(section.urls)) for section in self._registry.values()),
        ]

    def each_context(self, request: HttpRequest) -> dict[str, Any]:
        return {"sections": self._registry.values()}


admin_site = AdministrationSite()
admin_site.register(User, UserAdmin)
admin_site.register(DeviceSession, DeviceSessionAdmin)
admin_site.register(Facility, FacilityAdmin)
admin_site.register(Unit, UnitAdmin)
admin_site.register(Incident, IncidentAdmin)
admin_site.register(Organisation, OrganisationAdmin)
