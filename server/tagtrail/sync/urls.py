from django.urls import path

from tagtrail.sync.views import RecordBatchView, RecordFeedView

urlpatterns = [
    path("incidents/<uuid:id>/records", RecordFeedView.as_view(), name="record-feed"),
    path("records/batch", RecordBatchView.as_view(), name="record-batch"),
]
