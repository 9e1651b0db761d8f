"""Loads records with everything that their API representation reads, in a constant number of queries.

Every write and every cache miss of the feed does this, and `prefetch_related` would build the SQL each time.
"""

from collections.abc import Iterable, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import F, ForeignKey, Model, QuerySet

from tagtrail.accounts.models import User
from tagtrail.core.compiled_query import CompiledQuery, IsAnyOf, ModelT, Parameter
from tagtrail.records.models import (
    Assessment,
    Correction,
    Notification,
    Observation,
    Photo,
    StatusEvent,
    TrackingRecord,
)


def _compile_id_filter(rows: QuerySet[ModelT], field_name: str) -> CompiledQuery[ModelT]:
    return CompiledQuery(rows.filter(IsAnyOf(F(field_name), Parameter("ids"))))


RECORD_QUERY = _compile_id_filter(TrackingRecord.objects.all(), "id")
CHILD_QUERIES_BY_ATTRIBUTE: dict[str, CompiledQuery[Any]] = {
    "preloaded_assessments": _compile_id_filter(Assessment.objects.all(), "record"),
    "preloaded_observations": _compile_id_filter(Observation.objects.all(), "record"),
    "preloaded_photos": _compile_id_filter(Photo.objects.all(), "record"),
    "preloaded_status_events": _compile_id_filter(StatusEvent.objects.all(), "record"),
    "preloaded_notifications": _compile_id_filter(Notification.objects.all(), "record"),
}
CORRECTION_QUERY = _compile_id_filter(Correction.objects.all(), "status_event")
AUTHOR_QUERY = _compile_id_filter(User.objects.only("display_name"), "id")


def load_records(record_ids: Sequence[UUID | str]) -> list[TrackingRecord]:
    """Return the preloaded records in any order, also deleted ones. The caller checks their visibility."""
    return preload_relations(RECORD_QUERY.fetch_instances(ids=record_ids))


def preload_relations(records: Iterable[TrackingRecord]) -> list[TrackingRecord]:
    records = list(records)
    if not records:
        return []
    children = [child for attribute in CHILD_QUERIES_BY_ATTRIBUTE for child in _preload_children(records, attribute)]
    corrections = _preload_corrections([event for record in records for event in record.preloaded_status_events])
    _preload_authors([*records, *children, *corrections])
    # Only a notification reads its `record`. On any other child it would be a needless reference cycle.
    for record in records:
        for notification in record.preloaded_notifications:
            notification.record = record
    return records


def _preload_children(records: list[TrackingRecord], attribute: str) -> list[Model]:
    children_by_record_id: dict[UUID, list[Model]] = {record.id: [] for record in records}
    children = CHILD_QUERIES_BY_ATTRIBUTE[attribute].fetch_instances(ids=list(children_by_record_id))
    for child in children:
        children_by_record_id[child.record_id].append(child)
    for record in records:
        setattr(record, attribute, children_by_record_id[record.id])
    return children


def _preload_corrections(events: list[StatusEvent]) -> list[Correction]:
    corrections = CORRECTION_QUERY.fetch_instances(ids=[event.id for event in events]) if events else []
    corrections_by_event_id = {correction.status_event_id: correction for correction in corrections}
    # Assigning None to `event.correction` would not cache the absence.
    relation = Correction._meta.get_field("status_event").remote_field
    for event in events:
        relation.set_cached_value(event, corrections_by_event_id.get(event.id))
    return corrections


def _preload_authors(rows: list[Model]) -> None:
    references = [(row, field, getattr(row, field.attname)) for row in rows for field in _get_author_fields(type(row))]
    authors = AUTHOR_QUERY.fetch_instances(ids=list({author_id for _, _, author_id in references if author_id}))
    authors_by_id = {author.id: author for author in authors}
    for row, field, author_id in references:
        field.set_cached_value(row, authors_by_id.get(author_id))


@cache
def _get_author_fields(model: type[Model]) -> list[ForeignKey[Any, Any]]:
    return [field for field in model._meta.fields if isinstance(field, ForeignKey) and field.related_model is User]
