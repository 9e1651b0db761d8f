from uuid import uuid4

from tagtrail.sync import record_cache


def test_evicts_the_oldest_entry(monkeypatch):
    monkeypatch.setattr(record_cache, "MAX_CACHED_RECORDS", 2)
    record_cache.record_cache.clear()
    record_id = str(uuid4())

    record_cache.cache_representations("a", [{"id": record_id, "revision": revision} for revision in (1, 2, 3)])

    assert list(record_cache.record_cache) == [("a", record_id, 2), ("a", record_id, 3)]
