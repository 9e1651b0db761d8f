from django.urls import include, path
from django.views.generic import RedirectView

from tagtrail.administration.site import admin_site

handler404 = "config.views.handle_not_found"

urlpatterns = [
    path("", RedirectView.as_view(pattern_name="console:home"), name="home"),
    path("console/", include("tagtrail.console.urls")),
    path("admin/", admin_site.urls),
    path("", include("tagtrail.core.urls")),
    path("", include("tagtrail.accounts.urls")),
    path("", include("tagtrail.incidents.urls")),
    path("", include("tagtrail.reports.urls")),
    path("", include("tagtrail.sync.urls")),
    path("", include("tagtrail.records.urls")),
]
