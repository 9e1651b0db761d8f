from django.urls import include, path

from tagtrail.console import views

app_name = "console"

urlpatterns = [
    path("", views.show_home, name="home"),
    path("session", views.get_session_state, name="session"),
    path("", include("tagtrail.console.incidents.urls")),
    path("", include("tagtrail.console.arrival_reports.urls")),
    path("", include("tagtrail.console.record.urls")),
    path("", include("tagtrail.console.inbox.urls")),
    path("", include("tagtrail.console.search.urls")),
    path("", include("tagtrail.console.audit.urls")),
    path("", include("tagtrail.console.exports.urls")),
]
