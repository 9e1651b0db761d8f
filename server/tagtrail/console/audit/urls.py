from django.urls import path

from tagtrail.console.audit import views

urlpatterns = [
    path("audit", views.show_audit_log, name="audit"),
    path("audit/<int:event_id>", views.show_audit_event, name="audit-event"),
]
