from django.urls import path

from tagtrail.incidents.views import (
    FacilityListView,
    IncidentCloseView,
    IncidentListView,
    IncidentReopenView,
    UnitListView,
)

urlpatterns = [
    path("incidents", IncidentListView.as_view(), name="incident-list"),
    path("incidents/<uuid:id>/close", IncidentCloseView.as_view(), name="incident-close"),
    path("incidents/<uuid:id>/reopen", IncidentReopenView.as_view(), name="incident-reopen"),
    path("facilities", FacilityListView.as_view(), name="facility-list"),
    path("units", UnitListView.as_view(), name="unit-list"),
]
