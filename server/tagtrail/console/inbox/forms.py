from typing import Any

from django import forms

from tagtrail.console.formatting import format_disposition
from tagtrail.console.inbox.selectors import Section
from tagtrail.core.limits import MAX_TAG_LENGTH, MAX_TEXT_LENGTH

DIVERSION_REASONS = ["CT down", "No beds", "Cath lab busy", "No surgeon", "Needs a higher level of care"]
FACILITY_DISPOSITIONS = ["admitted", "sent_home", "transferred", "reunited", "deceased"]


class InboxFilterForm(forms.Form):
    section = forms.ChoiceField(choices=Section.choices)
    page = forms.IntegerField()
    query = forms.CharField(max_length=MAX_TAG_LENGTH, required=False)
    alerts_since = forms.DateTimeField()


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
