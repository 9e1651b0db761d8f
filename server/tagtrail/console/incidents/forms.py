from collections.abc import Iterable, Mapping
from typing import Any, cast

from django import forms

from tagtrail.console.formatting import format_triage
from tagtrail.console.incidents.attention import AttentionReason
from tagtrail.core.limits import MAX_TEXT_LENGTH
from tagtrail.organisations.models import Facility
from tagtrail.records.models import RecordKind, RecordStatus, Triage


def _build_filter_field(label: str, choices: Iterable[tuple[str, Any]] = ()) -> forms.ChoiceField:
    return forms.ChoiceField(
        label=label,
        required=False,
        choices=[("", label), *choices],
        widget=forms.Select({"aria-label": label}),
        error_messages={"invalid_choice": "This filter is not available. Clear the filters to see every record."},
    )


class RecordFilterForm(forms.Form):
    search = forms.CharField(
        required=False,
        max_length=MAX_TEXT_LENGTH,
        widget=forms.SearchInput(
            {"aria-label": "Search tag or name", "placeholder": "Search tag or name", "spellcheck": "false"}
        ),
    )
    status = _build_filter_field("Status", RecordStatus.choices)
    triage = _build_filter_field("Triage", [(triage, format_triage(triage)) for triage in Triage.values])
    kind = _build_filter_field("Kind", RecordKind.choices)
    destination = _build_filter_field("Destination")
    attention = _build_filter_field("Attention", AttentionReason.choices)

    def __init__(self, data: Mapping[str, Any], *, facilities: Iterable[Facility]) -> None:
        super().__init__(data)
        destination = cast(forms.ChoiceField, self.fields["destination"])
        destination.choices = [("", "Destination"), *((str(facility.id), facility.name) for facility in facilities)]
