from django.urls import path

from tagtrail.console.incidents import views

urlpatterns = [
    path("incidents", views.show_incident_list, name="incident-list"),
    path("incidents/<uuid:incident_id>", views.show_incident_board, name="incident-board"),
]
