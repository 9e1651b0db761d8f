from django.urls import path

from tagtrail.console.exports import views

urlpatterns = [
    path("incidents/<uuid:incident_id>/export.csv", views.download_csv, name="export-csv"),
    path("incidents/<uuid:incident_id>/hics-254", views.show_hics_form, name="export-hics"),
]
