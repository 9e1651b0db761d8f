from django.urls import path

from tagtrail.records.api.record_views import AssignmentView, RecordView

urlpatterns = [
    path("records/<uuid:id>", RecordView.as_view(), name="record"),
    path("records/<uuid:id>/assignment", AssignmentView.as_view(), name="record-assignment"),
]
