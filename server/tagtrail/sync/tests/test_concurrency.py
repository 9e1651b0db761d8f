import json
import time
import uuid
from functools import partial

import pytest
from django.db import transaction

from tagtrail.core.renderers import encode_json
from tagtrail.core.tests.concurrency import run_concurrently
from tagtrail.records.models import TrackingRecord
from tagtrail.records.services.upsert import RecordUpsert, upsert_records
from tagtrail.records.tests.factories import RecordFactory, build_edit_payload, build_record_payload
from tagtrail.sync import feed
from tagtrail.sync.selectors import INITIAL_EPOCH
from tagtrail.sync.tests.factories import build_batch

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def upload_concurrently(create_api_client, responder):
    """Return a function that posts each batch from its own device and returns all item statuses, sorted."""

    def upload_batches(batches):
        senders = [partial(create_api_client(responder).post, "/records/batch", batch) for batch in batches]
        return sorted(result["status"] for response in run_concurrently(senders) for result in response.json())

    return upload_batches


def test_twenty_phones_upload_a_full_batch_each(upload_concurrently, incident):
    batches = [build_batch([build_record_payload(incident) for _ in range(100)]) for _ in range(20)]

    assert upload_concurrently(batches) == [201] * 2000
    assert set(TrackingRecord.objects.values_list("revision", flat=True)) == set(range(1, 2001))


def test_batches_with_the_same_keys_in_opposite_order_do_not_deadlock(upload_concurrently, incident):
    batch = build_batch([build_record_payload(incident) for _ in range(100)])

    assert upload_concurrently([batch, batch[::-1]] * 2) == [201] * 400
    assert TrackingRecord.objects.count() == 100


def test_one_of_several_edits_of_a_version_applies(upload_concurrently, incident):
    record = RecordFactory(incident=incident)
    batches = [build_batch([build_edit_payload(record, notes=str(index))]) for index in range(4)]

    assert upload_concurrently(batches) == [200, 409, 409, 409]


def test_one_of_several_creations_gets_the_tag(upload_concurrently, incident):
    batches = [build_batch([build_record_payload(incident, tagNumber="T-1")]) for _ in range(4)]

    assert upload_concurrently(batches) == [201, 409, 409, 409]


def test_paged_download_skips_no_delayed_commit(responder, incident, monkeypatch):
    monkeypatch.setattr(feed, "PAGE_SIZE", 2)
    commit_delays_seconds = [0, 0, 0.01, 0.04]
    finished_writers = []

    def write_records(commit_delay_seconds):
        try:
            for _ in range(10):
                with transaction.atomic():
                    upsert = RecordUpsert(record_id=uuid.uuid4(), version=0, values={})
                    upsert_records(user=responder, incident_id=incident.id, upserts=[upsert])
                    time.sleep(commit_delay_seconds)
        finally:
            finished_writers.append(commit_delay_seconds)

    def download_record_ids():
        record_ids, cursor = [], None
        while True:
            are_writers_finished = len(finished_writers) == len(commit_delays_seconds)
            page = feed.read_feed_page(user=responder, epoch=INITIAL_EPOCH, incident_id=incident.id, since=cursor)
            record_ids += [record["id"] for record in json.loads(encode_json(page["records"]))]
            cursor = page["cursor"]
            if are_writers_finished and not page["hasMore"]:
                return record_ids

    writers = [partial(write_records, delay) for delay in commit_delays_seconds]
    downloaded_ids = run_concurrently([download_record_ids, *writers])[0]

    assert len(downloaded_ids) == len(set(downloaded_ids)) == 40
