from django.urls import path

from tagtrail.console.arrival_reports import views

urlpatterns = [
    path(
        "arrival-reports/<uuid:report_id>/confirm/<uuid:record_id>", views.confirm_report, name="arrival-report-confirm"
    ),
    path("arrival-reports/<uuid:report_id>/dismiss", views.dismiss_report, name="arrival-report-dismiss"),
]
