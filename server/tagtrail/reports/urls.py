from django.urls import path

from tagtrail.reports.views import IncidentSummaryView

urlpatterns = [path("incidents/<uuid:id>/summary", IncidentSummaryView.as_view(), name="incident-summary")]
