"""Reads an incident's capacities and arrival reports once per process and change, however many pages carry them."""

from typing import Any

from django.core.cache.backends.locmem import LocMemCache

from tagtrail.accounts.models import User
from tagtrail.incidents.models import Incident
from tagtrail.incidents.permissions import can_resolve_arrival_report, get_receiver_facility_id
from tagtrail.incidents.selectors import get_facility_statement_revision
from tagtrail.incidents.serializers import incident_serializer, serialize_incidents

STATEMENT_FIELD_NAMES = ("capacities", "arrivalReports")
# Renaming an author changes no revision, so only expiry replaces the former name.
CACHE_TIMEOUT_SECONDS = 60

# Not an alias of settings.CACHES, because arrival reports hold tag numbers.
statement_cache = LocMemCache(__name__, {"TIMEOUT": CACHE_TIMEOUT_SECONDS})


def serialize_feed_incident(*, user: User, epoch: str, incident: Incident) -> dict[str, Any]:
    audience = f"{can_resolve_arrival_report(user)}:{get_receiver_facility_id(user)}"
    key = f"{epoch}:{incident.id}:{get_facility_statement_revision(user, incident)}:{audience}"
    if statements := statement_cache.get(key):
        incident.preloaded_capacities, incident.preloaded_arrival_reports = [], []
        return {**incident_serializer.to_representation(incident), **statements}

    [representation] = serialize_incidents(user, [incident])
    statement_cache.set(key, {name: representation[name] for name in STATEMENT_FIELD_NAMES})
    return representation
