from django.urls import include, path
from django.views.generic import TemplateView

handler404 = "config.views.handle_not_found"

urlpatterns = [
    path("", TemplateView.as_view(template_name="home.html"), name="home"),
    path("", include("tagtrail.core.urls")),
    path("", include("tagtrail.accounts.urls")),
    path("", include("tagtrail.incidents.urls")),
    path("", include("tagtrail.reports.urls")),
    path("", include("tagtrail.sync.urls")),
    path("", include("tagtrail.records.urls")),
]
