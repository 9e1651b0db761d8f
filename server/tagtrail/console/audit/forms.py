from typing import Any

from django import forms

from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.console.audit.selectors import AuditFilter, find_record_ids, find_user_ids
from tagtrail.console.fields import TimestampField
from tagtrail.core.limits import MAX_TAG_LENGTH, MAX_TEXT_LENGTH

ACTION_GROUPS: dict[str, list[str]] = {
    "All reads": [
        AuditAction.RECORD_READ,
        AuditAction.NOTIFICATION_READ,
        AuditAction.PHOTO_READ,
        AuditAction.PERSON_SEARCHED,
    ],
    "All record changes": [
        AuditAction.RECORD_CREATED,
        AuditAction.RECORD_UPDATED,
        AuditAction.RECORD_DELETED,
        AuditAction.RECORD_RESTORED,
        AuditAction.UNIT_ASSIGNED,
        AuditAction.STATUS_CHANGED,
        AuditAction.STATUS_EVENT_VOIDED,
        AuditAction.NOTIFICATION_SENT,
        AuditAction.NOTIFICATION_CONFIRMED,
        AuditAction.NOTIFICATION_DIVERTED,
        AuditAction.ASSESSMENT_CREATED,
        AuditAction.PHOTO_CREATED,
    ],
    "All sign-in activity": [
        AuditAction.SIGNED_IN,
        AuditAction.SIGNED_OUT,
        AuditAction.SIGN_IN_FAILED,
        AuditAction.SESSION_REVOKED,
    ],
}
ACTION_CHOICES = [
    ("", "Any action"),
    *((name, name) for name in ACTION_GROUPS),
    ("One action", [(action.value, action.label.capitalize()) for action in AuditAction]),
]
TIME_WIDGET = forms.DateTimeInput({"type": "datetime-local"})
CURSOR_EVENTS = AuditEvent.objects.only("created_at")


class AuditFilterForm(forms.Form):
    user = forms.CharField(
        required=False, max_length=MAX_TEXT_LENGTH, widget=forms.TextInput({"placeholder": "Name or username"})
    )
    record = forms.CharField(
        required=False, max_length=MAX_TAG_LENGTH, widget=forms.TextInput({"placeholder": "Tag or record ID"})
    )
    # A control named "action" would shadow the form element's own action property.
    event_action = forms.ChoiceField(label="Action", required=False, choices=ACTION_CHOICES)
    start_time = TimestampField(label="From", required=False, widget=TIME_WIDGET)
    end_time = TimestampField(label="To", required=False, widget=TIME_WIDGET)
    before = forms.ModelChoiceField(CURSOR_EVENTS, required=False, widget=forms.HiddenInput)
    after = forms.ModelChoiceField(CURSOR_EVENTS, required=False, widget=forms.HiddenInput)

    def clean(self) -> dict[str, Any]:
        start_time, end_time = self.cleaned_data.get("start_time"), self.cleaned_data.get("end_time")
        if start_time and end_time and end_time < start_time:
            self.add_error("end_time", "Choose a time after “From”.")
        return self.cleaned_data

    def build_filter(self) -> AuditFilter:
        values = self.cleaned_data
        action, end_time = values["event_action"], values["end_time"]
        return AuditFilter(
            user_ids=find_user_ids(values["user"]) if values["user"] else None,
            record_ids=find_record_ids(values["record"]) if values["record"] else None,
            actions=ACTION_GROUPS.get(action, [action]) if action else None,
            start_time=values["start_time"],
            # The input has minute precision, and the range includes the whole of its last minute.
            end_time=end_time.replace(second=59, microsecond=999_999) if end_time else None,
        )
