from django.urls import include, path

urlpatterns = [
    path("", include("tagtrail.core.urls")),
    path("", include("tagtrail.incidents.urls")),
    path("", include("tagtrail.sync.urls")),
    path("", include("tagtrail.records.urls")),
]
