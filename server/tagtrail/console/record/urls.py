from django.urls import path

from tagtrail.console.record import views

urlpatterns = [
    path("records/<uuid:record_id>", views.show_record, name="record"),
    path("status-events/<uuid:status_event_id>/void", views.void_status_event, name="status-event-void"),
    path("photos/<uuid:photo_id>/file", views.download_photo, {"variant": "file"}, name="photo-file"),
    path("photos/<uuid:photo_id>/thumbnail", views.download_photo, {"variant": "thumbnail"}, name="photo-thumbnail"),
]
