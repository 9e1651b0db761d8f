"""Serializes each record revision once per process, however many phones download it."""

from collections import OrderedDict
from collections.abc import Sequence
from threading import Lock
from typing import Any

from orjson import Fragment

from tagtrail.accounts.models import User
from tagtrail.core.renderers import encode_json
from tagtrail.records.api.record_serializers import record_serializer
from tagtrail.records.permissions import can_view_record
from tagtrail.records.preloading import load_records
from tagtrail.sync.selectors import RecordChange

# A typical entry takes 1.3 kB.
MAX_CACHED_RECORDS = 15_000
MIN_BULK_RECORD_COUNT = 50
# The process keeps the memory of the most model instances that it has held at once.
LOAD_BATCH_SIZE = 200

# Keyed by epoch, record id and revision, oldest first. Django's cache would validate each key and unpickle each value.
record_cache: OrderedDict[tuple[str, str, int], Fragment] = OrderedDict()
# A read needs no lock, because `get` is atomic and does not reorder the entries.
write_lock = Lock()
# One write wakes many requests, which would otherwise all serialize the same records at once.
# Bulk fills have their own lock, so that a first download does not delay the delivery of a new write.
bulk_fill_lock = Lock()
incremental_fill_lock = Lock()


def get_serialized_records(*, user: User, epoch: str, changes: Sequence[RecordChange]) -> dict[str, Fragment]:
    """Return the encoded API representations by record id, in the order of `changes`.

    A record that changed again after `changes` was read is returned at its newer revision, or omitted if it
    is no longer visible. The feed reports that change in a later page either way.
    """
    fragments = _read_cache(epoch, changes)
    if missing_changes := [change for change in changes if fragments[change.record_id] is None]:
        with bulk_fill_lock if len(missing_changes) >= MIN_BULK_RECORD_COUNT else incremental_fill_lock:
            fragments |= _fill_cache(user, epoch, missing_changes)
    return {record_id: fragment for record_id, fragment in fragments.items() if fragment is not None}


def cache_representations(epoch: str, representations: Sequence[dict[str, Any]]) -> None:
    """Store committed records that a write has already serialized, so that the feed does not load them again."""
    for representation in representations:
        _cache_representation(epoch, representation)


def _read_cache(epoch: str, changes: Sequence[RecordChange]) -> dict[str, Fragment | None]:
    return {change.record_id: record_cache.get((epoch, change.record_id, change.revision)) for change in changes}


def _fill_cache(user: User, epoch: str, changes: Sequence[RecordChange]) -> dict[str, Fragment | None]:
    """Serialize only the records that no other thread has cached while this one waited for its lock."""
    fragments = _read_cache(epoch, changes)
    missing_ids = [record_id for record_id, fragment in fragments.items() if fragment is None]
    for index in range(0, len(missing_ids), LOAD_BATCH_SIZE):
        for record in load_records(missing_ids[index : index + LOAD_BATCH_SIZE]):
            if record.deleted_at is None and can_view_record(user, record):
                fragments[str(record.id)] = _cache_representation(epoch, record_serializer.to_representation(record))
    return fragments


def _cache_representation(epoch: str, representation: dict[str, Any]) -> Fragment:
    # orjson returns its whole buffer of at least 8 kB, so the cache holds a copy of the exact size.
    fragment = Fragment(bytes(memoryview(encode_json(representation))))
    with write_lock:
        record_cache[epoch, representation["id"], representation["revision"]] = fragment
        if len(record_cache) > MAX_CACHED_RECORDS:
            record_cache.popitem(last=False)
    return fragment
