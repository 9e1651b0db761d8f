from django.urls import path

from tagtrail.records.api.arrival_report_views import ArrivalReportListView, ArrivalResolutionView
from tagtrail.records.api.assessment_views import AssessmentListView
from tagtrail.records.api.capacity_views import CapacityView
from tagtrail.records.api.notification_views import NotificationListView, NotificationReplyView
from tagtrail.records.api.photo_views import PhotoFileView, PhotoListView, PhotoThumbnailView
from tagtrail.records.api.record_views import AssignmentView, RecordView
from tagtrail.records.api.status_event_views import StatusEventListView

urlpatterns = [
    path("records/<uuid:id>", RecordView.as_view(), name="record"),
    path("records/<uuid:id>/assignment", AssignmentView.as_view(), name="record-assignment"),
    path("records/<uuid:id>/assessments", AssessmentListView.as_view(), name="record-assessments"),
    path("records/<uuid:id>/status-events", StatusEventListView.as_view(), name="record-status-events"),
    path("incidents/<uuid:id>/capacity", CapacityView.as_view(), name="incident-capacity"),
    path("incidents/<uuid:id>/arrival-reports", ArrivalReportListView.as_view(), name="incident-arrival-reports"),
    path("arrival-reports/<uuid:id>/resolution", ArrivalResolutionView.as_view(), name="arrival-report-resolution"),
    path("notifications", NotificationListView.as_view(), name="notifications"),
    path("notifications/<uuid:id>/reply", NotificationReplyView.as_view(), name="notification-reply"),
    path("photos", PhotoListView.as_view(), name="photos"),
    path("photos/<uuid:id>/file", PhotoFileView.as_view(), name="photo-file"),
    path("photos/<uuid:id>/thumbnail", PhotoThumbnailView.as_view(), name="photo-thumbnail"),
]
