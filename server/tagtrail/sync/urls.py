from django.urls import path

from tagtrail.sync.views import ChangesView, RecordBatchView, RecordFeedView

urlpatterns = [
    path("changes", ChangesView.as_view(), name="changes"),
    path("incidents/<uuid:id>/records", RecordFeedView.as_view(), name="record-feed"),
    path("records/batch", RecordBatchView.as_view(), name="record-batch"),
]
