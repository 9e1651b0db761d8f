from django.urls import path

from tagtrail.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view(), name="health")]
