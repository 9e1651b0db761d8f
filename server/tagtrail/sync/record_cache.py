"""Serializes each record revision once per process, however many phones download it."""

from collections.abc import Sequence
from threading import Lock
from typing import Any
from uuid import UUID

from django.core.cache.backends.locmem import LocMemCache
from orjson import Fragment

from tagtrail.accounts.models import User
from tagtrail.core.renderers import encode_json
from tagtrail.records.api.record_serializers import record_serializer
from tagtrail.records.selectors import RecordChange, get_visible_records, preload_relations

# A typical entry takes 1.3 kB.
MAX_CACHED_RECORDS = 15_000
MIN_BULK_RECORD_COUNT = 50

# Not an alias of settings.CACHES, so that no configuration can move patient data out of the process.
record_cache = LocMemCache(__name__, {"TIMEOUT": None, "OPTIONS": {"MAX_ENTRIES": MAX_CACHED_RECORDS}})
# One write wakes many requests, which would otherwise all serialize the same records at once.
# Bulk fills have their own lock, so that a first download does not delay the delivery of a new write.
bulk_fill_lock = Lock()
incremental_fill_lock = Lock()


def get_serialized_records(*, user: User, epoch: str, changes: Sequence[RecordChange]) -> dict[UUID, Fragment]:
    """Return the encoded API representations by record id, in the order of `changes`.

    A record that changed again after `changes` was read is returned at its newer revision, or omitted if it
    is no longer visible. The feed reports that change in a later page either way.
    """
    keys_by_id = {change.record_id: _build_key(epoch, change.record_id, change.revision) for change in changes}
    representations = record_cache.get_many(keys_by_id.values())
    if missing_keys := {record_id: key for record_id, key in keys_by_id.items() if key not in representations}:
        with bulk_fill_lock if len(missing_keys) >= MIN_BULK_RECORD_COUNT else incremental_fill_lock:
            representations |= _fill_cache(user, epoch, missing_keys)
    return {
        record_id: Fragment(representations[key]) for record_id, key in keys_by_id.items() if key in representations
    }


def cache_representations(epoch: str, representations: Sequence[dict[str, Any]]) -> None:
    """Store committed records that a write has already serialized, so that the feed does not load them again."""
    for representation in representations:
        key = _build_key(epoch, UUID(representation["id"]), representation["revision"])
        record_cache.set(key, encode_json(representation))


def _fill_cache(user: User, epoch: str, keys_by_id: dict[UUID, str]) -> dict[str, bytes]:
    """Return the representations by key, and serialize only those that no other thread has cached meanwhile."""
    representations = record_cache.get_many(keys_by_id.values())
    if missing_ids := [record_id for record_id, key in keys_by_id.items() if key not in representations]:
        for record in preload_relations(get_visible_records(user).filter(id__in=missing_ids)):
            representation = encode_json(record_serializer.to_representation(record))
            record_cache.set(_build_key(epoch, record.id, record.revision), representation)
            representations[keys_by_id[record.id]] = representation
    return representations


def _build_key(epoch: str, record_id: UUID, revision: int) -> str:
    return f"{epoch}:{record_id.hex}:{revision}"
