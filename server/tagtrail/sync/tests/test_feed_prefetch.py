import threading
from unittest.mock import Mock

import pytest

from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.records.tests.factories import RecordFactory, build_edit_payload
from tagtrail.sync import feed, record_cache

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def records(incident):
    return RecordFactory.create_batch(2, incident=incident)


@pytest.fixture
def read_first_page(get_feed, responder, monkeypatch):
    """Return a function that reads a page of one record, waits for its prefetch and returns its cursor."""
    monkeypatch.setattr(feed, "FIRST_PAGE_SIZE", 1)

    def read_page():
        cursor = get_feed(responder).json()["cursor"]
        for thread in threading.enumerate():
            if thread.name == feed.PREFETCH_THREAD_NAME:
                thread.join()
        return cursor

    return read_page


@pytest.fixture
def serializer_spy(monkeypatch):
    spy = Mock(wraps=record_cache.record_serializer)
    monkeypatch.setattr(record_cache, "record_serializer", spy)
    return spy.to_representation


def test_next_page_is_serialized_before_its_request(read_first_page, get_feed, responder, records, serializer_spy):
    cursor = read_first_page()
    serializer_spy.reset_mock()

    assert get_feed(responder, cursor).json()["records"][0]["id"] == str(records[1].id)
    serializer_spy.assert_not_called()


def test_prefetch_is_skipped_while_another_is_running(read_first_page, records, serializer_spy):
    with feed.prefetch_lock:
        read_first_page()

    serializer_spy.assert_called_once_with(records[0])


def test_edit_replaces_a_prefetched_record(read_first_page, get_feed, put_record, responder, records):
    cursor = read_first_page()

    edited_record = put_record(responder, build_edit_payload(records[1], triage="immediate")).json()

    assert get_feed(responder, cursor).json()["records"] == [edited_record]


def test_prefetch_is_not_audited_as_a_read(read_first_page, records):
    read_first_page()

    assert AuditEvent.objects.get(action=AuditAction.RECORD_READ).record_ids == [records[0].id]
