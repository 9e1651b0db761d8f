from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from tagtrail.administration.fields import set_organisation_choices
from tagtrail.administration.sections.base import SectionAdmin
from tagtrail.administration.sections.formatting import format_timestamp
from tagtrail.console.formatting import render_badge
from tagtrail.incidents.models import Incident, IncidentStatus
from tagtrail.incidents.services import set_incident_participants
from tagtrail.organisations.models import Organisation


class ParticipantsForm(forms.ModelForm[Incident]):
    partners = forms.ModelMultipleChoiceField[Organisation](
        None,
        label="Partners taking part",
        required=False,
        widget=forms.CheckboxSelectMultiple,
        help_text="Your own organisation always takes part. A partner that you remove loses access at once, "
        "also to patients on their way to its facilities.",
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        organisation = self.instance.organisation
        participants = list(self.instance.participants.exclude(id=organisation.id))
        self.initial["partners"] = participants
        # A participant that is no longer a partner stays a choice until it is removed.
        set_organisation_choices(self.fields["partners"], [*participants, *organisation.partners.all()])


class IncidentAdmin(SectionAdmin[Incident]):
    title = "Incident participants"
    description = "Which partners take part in the incidents that your organisation started."
    empty_message = "An incident appears here when one of your supervisors starts it in the app."

    form = ParticipantsForm
    fields = ["partners"]
    list_display = ["name", "type", "get_start_time", "get_participants", "get_status"]
    ordering = ["status", "-started_at"]
    search_fields = ["name"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Incident]:
        return super().get_queryset(request).prefetch_related("participants")

    def save_model(self, request: HttpRequest, obj: Incident, form: Any, change: bool) -> None:
        # `obj` was read without the row lock, so saving it could lower `revision`.
        set_incident_participants(incident_id=obj.id, partners=form.cleaned_data["partners"])

    @admin.display(description="Started")
    def get_start_time(self, incident: Incident) -> str:
        return format_timestamp(incident.started_at)

    @admin.display(description="Participants")
    def get_participants(self, incident: Incident) -> str:
        return ", ".join(sorted(organisation.name for organisation in incident.participants.all()))

    @admin.display(description="Status")
    def get_status(self, incident: Incident) -> str:
        tone = "success" if incident.status == IncidentStatus.ACTIVE else "neutral"
        return render_badge(tone, incident.get_status_display())
