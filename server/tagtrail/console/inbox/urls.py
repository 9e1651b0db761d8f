from django.urls import path

from tagtrail.console.inbox import action_views, group_views, statement_views, views

urlpatterns = [
    path("inbox", views.show_inbox, name="inbox"),
    path("inbox/notifications/confirm", group_views.confirm_selected, name="inbox-confirm-selected"),
    path("inbox/records/receive", group_views.receive_selected, name="inbox-receive-selected"),
    path("inbox/incidents/<uuid:incident_id>/capacity", statement_views.edit_capacity, name="inbox-capacity"),
    path("inbox/arrival-reports", statement_views.report_arrival, name="inbox-report-arrival"),
    path("inbox/diversion", action_views.set_diversion, name="inbox-diversion"),
    path("inbox/notifications/<uuid:notification_id>/confirm", action_views.confirm_notification, name="inbox-confirm"),
    path("inbox/notifications/<uuid:notification_id>/divert", action_views.divert_notification, name="inbox-divert"),
    path("inbox/records/<uuid:record_id>", views.show_details, name="inbox-details"),
    path("inbox/records/<uuid:record_id>/receive", action_views.receive_record, name="inbox-receive"),
    path("inbox/records/<uuid:record_id>/discharge", action_views.discharge_record, name="inbox-discharge"),
]
