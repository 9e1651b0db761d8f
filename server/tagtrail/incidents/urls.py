from django.urls import path

from tagtrail.incidents.views import FacilityListView, IncidentListView, UnitListView

urlpatterns = [
    path("incidents", IncidentListView.as_view(), name="incident-list"),
    path("facilities", FacilityListView.as_view(), name="facility-list"),
    path("units", UnitListView.as_view(), name="unit-list"),
]
