from collections.abc import Mapping
from typing import Any

from django import forms
from django.db.models import QuerySet

from tagtrail.console.fields import TimestampField
from tagtrail.console.formatting import format_disposition
from tagtrail.console.inbox.selectors import Section
from tagtrail.core.limits import MAX_CAPACITY, MAX_TAG_LENGTH, MAX_TEXT_LENGTH
from tagtrail.incidents.models import Incident

DIVERSION_REASONS = ["CT down", "No beds", "Cath lab busy", "No surgeon", "Needs a higher level of care"]
FACILITY_DISPOSITIONS = ["admitted", "sent_home", "transferred", "reunited", "deceased"]


class InboxFilterForm(forms.Form):
    section = forms.ChoiceField(choices=Section.choices)
    page = forms.IntegerField()
    query = forms.CharField(max_length=MAX_TAG_LENGTH, required=False)
    alerts_since = TimestampField()


class ChoiceOrTextForm(forms.Form):
    """Cleans a one-tap `choice` or the free `text` into `value`. The page clears one when the other is used."""

    missing_value_message: str

    def clean(self) -> dict[str, Any]:
        value = self.cleaned_data.get("choice") or self.cleaned_data.get("text")
        if not value and not self.errors:
            self.add_error("text", self.missing_value_message)
        return {"value": value}


class DivertForm(ChoiceOrTextForm):
    missing_value_message = "Choose a reason or type one."
    choice = forms.ChoiceField(
        label="Reason",
        choices={reason: reason for reason in DIVERSION_REASONS},
        required=False,
        widget=forms.RadioSelect,
    )
    text = forms.CharField(label="Another reason", max_length=MAX_TEXT_LENGTH, required=False)


class DischargeForm(ChoiceOrTextForm):
    missing_value_message = "Choose a disposition or type one."
    choice = forms.ChoiceField(
        label="Disposition",
        choices={code: format_disposition(code) for code in FACILITY_DISPOSITIONS},
        required=False,
        widget=forms.RadioSelect,
    )
    text = forms.CharField(label="Another disposition", max_length=MAX_TEXT_LENGTH, required=False)


def _build_capacity_field() -> forms.IntegerField:
    message = f"Enter a whole number from 0 to {MAX_CAPACITY}."
    error_messages = dict.fromkeys(["required", "invalid", "min_value", "max_value"], message)
    return forms.IntegerField(min_value=0, max_value=MAX_CAPACITY, error_messages=error_messages)


class CapacityForm(forms.Form):
    immediate = _build_capacity_field()
    delayed = _build_capacity_field()
    minor = _build_capacity_field()


class TagNumberField(forms.CharField):
    def to_python(self, value: Any) -> str:
        # Upper-casing can lengthen a string, so it precedes the max_length validator.
        return (super().to_python(value) or "").upper()


class ArrivalReportForm(forms.Form):
    tag_number = TagNumberField(max_length=MAX_TAG_LENGTH, error_messages={"required": "Enter the tag number."})

    def __init__(self, data: Mapping[str, Any] | None, *, incidents: QuerySet[Incident]) -> None:
        super().__init__(data)
        self.fields["incident"] = forms.ModelChoiceField(
            incidents,
            label="Incident",
            empty_label="Choose an incident",
            # Tags repeat across incidents, so a wrong default could match another patient.
            initial=incidents[0] if len(incidents) == 1 else None,
            error_messages=dict.fromkeys(["required", "invalid_choice"], "Choose an active incident."),
        )
