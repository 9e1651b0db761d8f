from django.urls import path

from tagtrail.console.inbox import action_views, views

urlpatterns = [
    path("inbox", views.show_inbox, name="inbox"),
    path("inbox/diversion", action_views.set_diversion, name="inbox-diversion"),
    path("inbox/notifications/<uuid:notification_id>/confirm", action_views.confirm_notification, name="inbox-confirm"),
    path("inbox/notifications/<uuid:notification_id>/divert", action_views.divert_notification, name="inbox-divert"),
    path("inbox/records/<uuid:record_id>", views.show_details, name="inbox-details"),
    path("inbox/records/<uuid:record_id>/receive", action_views.receive_record, name="inbox-receive"),
    path("inbox/records/<uuid:record_id>/discharge", action_views.discharge_record, name="inbox-discharge"),
]
