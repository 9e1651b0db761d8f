from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Q, QuerySet
from django.db.models.functions import Now
from rest_framework.exceptions import NotFound

from tagtrail.accounts.models import User
from tagtrail.core.compiled_query import CompiledQuery, Parameter
from tagtrail.incidents.models import ArrivalReport, FacilityCapacity, Incident, IncidentStatus
from tagtrail.incidents.permissions import can_resolve_arrival_report, can_view_arrival_reports
from tagtrail.organisations.models import Facility, Organisation, Unit

CLOSED_INCIDENT_LISTING_PERIOD = timedelta(days=7)
# Annotating before filtering gives the aggregate its own join, so it lists every participant.
ANNOTATED_INCIDENTS = Incident.objects.annotate(participant_ids=ArrayAgg("participants", distinct=True))
RECENT_INCIDENTS = ANNOTATED_INCIDENTS.filter(
    Q(status=IncidentStatus.ACTIVE) | Q(closed_at__gte=Now() - CLOSED_INCIDENT_LISTING_PERIOD)
).order_by("-started_at")
INCIDENT_QUERY = CompiledQuery(ANNOTATED_INCIDENTS.filter(id=Parameter("incident_id")))
RECENT_INCIDENT_QUERY = CompiledQuery[Incident](RECENT_INCIDENTS.filter(participants=Parameter("organisation_id")))


def get_visible_incidents(user: User) -> QuerySet[Incident]:
    return _filter_by_participation(Incident.objects.all(), user)


def get_incident(user: User, incident_id: UUID) -> Incident:
    """Return a visible incident with its `participant_ids`."""
    incident = INCIDENT_QUERY.fetch_instance(incident_id=incident_id)
    if incident is None or not user.roles or user.organisation_id not in incident.participant_ids:
        raise NotFound(f"Incident {incident_id} was not found.")
    return incident


def get_recent_incidents(user: User) -> QuerySet[Incident]:
    """Return the active and recently closed incidents with their `participant_ids`, newest first."""
    return _filter_by_participation(RECENT_INCIDENTS, user)


def load_recent_incidents(user: User) -> list[Incident]:
    """Return the rows of `get_recent_incidents` from a compiled query."""
    return RECENT_INCIDENT_QUERY.fetch_instances(organisation_id=user.organisation_id) if user.roles else []


def get_visible_arrival_reports(user: User) -> QuerySet[ArrivalReport]:
    if not can_view_arrival_reports(user):
        return ArrivalReport.objects.none()
    reports = ArrivalReport.objects.filter(incident__in=get_visible_incidents(user))
    return reports if can_resolve_arrival_report(user) else reports.filter(facility=user.facility_id)


def get_facility_statement_revision(user: User, incident: Incident) -> int:
    """Return the revision of the last change to the capacities or, if `user` sees any, the arrival reports."""
    return max(incident.capacity_revision, incident.arrival_report_revision if can_view_arrival_reports(user) else 0)


def preload_facility_statements(user: User, incidents: Sequence[Incident]) -> None:
    """Load the capacities and the arrival reports that `user` sees. Incidents without any cost no query."""
    for incident in incidents:
        incident.preloaded_capacities, incident.preloaded_arrival_reports = [], []

    if incidents_by_id := {incident.id: incident for incident in incidents if incident.capacity_revision}:
        for capacity in FacilityCapacity.objects.filter(incident__in=incidents_by_id).select_related("stated_by"):
            incidents_by_id[capacity.incident_id].preloaded_capacities.append(capacity)
    if incidents_by_id := {incident.id: incident for incident in incidents if incident.arrival_report_revision}:
        reports = get_visible_arrival_reports(user).filter(incident__in=incidents_by_id)
        for report in reports.select_related("reported_by"):
            incidents_by_id[report.incident_id].preloaded_arrival_reports.append(report)


def get_visible_facilities(user: User) -> QuerySet[Facility]:
    return Facility.objects.filter(organisation__in=_get_related_organisations(user)).order_by("name")


def get_visible_units(user: User) -> QuerySet[Unit]:
    return Unit.objects.filter(organisation__in=_get_related_organisations(user)).order_by("name")


def get_participant_facilities(incident: Incident) -> QuerySet[Facility]:
    return Facility.objects.filter(organisation__incidents=incident)


def get_participant_units(incident: Incident) -> QuerySet[Unit]:
    return Unit.objects.filter(organisation__incidents=incident)


def _filter_by_participation(incidents: QuerySet[Incident], user: User) -> QuerySet[Incident]:
    return incidents.filter(participants=user.organisation_id) if user.roles else incidents.none()


def _get_related_organisations(user: User) -> QuerySet[Organisation]:
    """Return the user's organisation, its partners and the participants of the user's incidents."""
    if not user.roles:
        return Organisation.objects.none()
    own_organisation = Organisation.objects.filter(id=user.organisation_id)
    return Organisation.objects.filter(
        Q(id=user.organisation_id)
        | Q(id__in=own_organisation.values("partners"))
        | Q(id__in=Organisation.objects.filter(incidents__in=get_visible_incidents(user)))
    )
