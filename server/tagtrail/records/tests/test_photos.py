import io
import stat
import uuid
from functools import partial
from unittest.mock import Mock

import pytest
from django.core.files.base import ContentFile
from PIL import Image

from tagtrail.audit.models import AuditAction, AuditEvent
from tagtrail.core.limits import MAX_PHOTO_BYTES, MAX_PHOTO_REQUEST_BYTES
from tagtrail.core.tests.concurrency import run_concurrently
from tagtrail.incidents.models import Incident, IncidentStatus
from tagtrail.records.images import process_image
from tagtrail.records.services import photo as photo_services
from tagtrail.records.services.record import delete_record
from tagtrail.records.tests.factories import (
    JPEG_CONTENT,
    PhotoFactory,
    RecordFactory,
    build_edit_payload,
    build_photo_form,
    build_photo_payload,
)


@pytest.fixture
def api_client(create_api_client, responder):
    return create_api_client(responder)


@pytest.fixture
def post_photo(create_api_client, responder):
    def send_request(payload, content=JPEG_CONTENT, key=None):
        headers = {"Idempotency-Key": key} if key else {}
        form = build_photo_form(payload, content)
        return create_api_client(responder).post("/photos", form, format="multipart", headers=headers)

    return send_request


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def test_returns_the_caption_and_dimensions(post_photo, record):
    body = post_photo(build_photo_payload(record, caption="ECG")).json()

    assert (body["caption"], body["width"], body["height"]) == ("ECG", 640, 480)


def test_increments_revision_but_not_version(post_photo, record):
    post_photo(build_photo_payload(record))

    record.refresh_from_db()
    assert (record.revision, record.version) == (2, 1)


def test_record_embeds_photos_oldest_first(post_photo, put_record, responder, record):
    newer, older = (
        post_photo(build_photo_payload(record, takenAt=taken_at)).json()
        for taken_at in ("2025-01-02T00:00:00Z", "2025-01-01T00:00:00Z")
    )

    assert put_record(responder, build_edit_payload(record)).json()["photos"] == [older, newer]


def test_files_are_private_to_the_server_account(post_photo, record, media_root):
    post_photo(build_photo_payload(record))

    modes = {(path.is_file(), stat.S_IMODE(path.stat().st_mode)) for path in media_root.rglob("*")}
    assert modes == {(True, 0o600), (False, 0o700)}


@pytest.mark.parametrize(
    ("content", "size", "expected"),
    [
        pytest.param(b"", 0, (400, "invalid_image"), id="empty"),
        pytest.param(b"%PDF-1.7", 100, (400, "invalid_image"), id="not an image"),
        pytest.param(JPEG_CONTENT, MAX_PHOTO_BYTES, (201, None), id="at the file limit"),
        pytest.param(JPEG_CONTENT, MAX_PHOTO_BYTES + 1, (413, "payload_too_large"), id="over the file limit"),
        pytest.param(JPEG_CONTENT, MAX_PHOTO_REQUEST_BYTES, (413, "payload_too_large"), id="over the request limit"),
    ],
)
def test_validates_the_file(post_photo, record, content, size, expected):
    response = post_photo(build_photo_payload(record), content.ljust(size))

    assert (response.status_code, response.json().get("code")) == expected


@pytest.mark.parametrize("fields", [{"caption": "a" * 201}, {"caption": "a\0"}, {"id": "1"}, {"takenAt": "noon"}])
def test_names_the_invalid_field(post_photo, record, fields):
    assert post_photo(build_photo_payload(record, **fields)).json()["fields"].keys() == fields.keys()


def test_unknown_record_is_not_found(post_photo, record):
    assert post_photo(build_photo_payload(record, recordId=str(uuid.uuid4()))).status_code == 404


def test_checks_access_before_decoding(post_photo):
    assert post_photo(build_photo_payload(RecordFactory()), b"not an image").status_code == 403


@pytest.mark.django_db(transaction=True)
def test_record_deleted_during_processing_leaves_no_file(post_photo, supervisor, record, media_root, monkeypatch):
    def delete_record_and_process(file):
        # This second connection would block if the upload held the incident lock.
        run_concurrently([partial(delete_record, user=supervisor, record_id=record.id)])
        return process_image(file)

    monkeypatch.setattr(photo_services, "process_image", delete_record_and_process)

    assert post_photo(build_photo_payload(record)).json()["code"] == "record_deleted"
    assert list_files(media_root) == []


def test_full_disk_leaves_no_partial_file(post_photo, record, media_root, monkeypatch):
    monkeypatch.setattr(ContentFile, "chunks", Mock(side_effect=OSError("No space left on device")))

    assert post_photo(build_photo_payload(record)).status_code == 500
    assert (list_files(media_root), record.photos.count()) == ([], 0)


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("key", ["a", None])
def test_concurrent_duplicates_store_one_file_and_thumbnail(post_photo, record, media_root, key):
    responses = run_concurrently([partial(post_photo, build_photo_payload(record), key=key)] * 5)

    photo = record.photos.get()
    assert {response.json()["remoteKey"] for response in responses} == {photo.file.name}
    assert set(list_files(media_root)) == {media_root / photo.file.name, media_root / photo.thumbnail.name}


def test_refuses_the_id_of_another_records_photo(post_photo, record):
    assert post_photo(build_photo_payload(record, id=str(PhotoFactory().id))).status_code == 403


def test_refuses_a_key_reused_with_another_file(post_photo, record):
    payload = build_photo_payload(record)
    post_photo(payload, key="a")

    assert post_photo(payload, JPEG_CONTENT + b"a", key="a").json()["code"] == "idempotency_key_reused"


def test_replays_after_the_incident_closed(post_photo, record):
    payload = build_photo_payload(record)
    post_photo(payload, key="a")
    Incident.objects.update(status=IncidentStatus.CLOSED)

    assert post_photo(payload, key="a").status_code == 201


@pytest.mark.parametrize(("variant", "expected_size"), [("file", (640, 480)), ("thumbnail", (320, 240))])
def test_download_is_an_uncached_jpeg_without_gzip(post_photo, api_client, record, variant, expected_size):
    photo_id = post_photo(build_photo_payload(record)).json()["id"]
    headers = {"Accept": "image/jpeg", "Accept-Encoding": "gzip"}

    response = api_client.get(f"/photos/{photo_id}/{variant}", headers=headers)

    assert (response["Content-Type"], response["Cache-Control"]) == ("image/jpeg", "no-store")
    assert Image.open(io.BytesIO(response.getvalue())).size == expected_size


@pytest.mark.parametrize("variant", ["file", "thumbnail"])
def test_download_is_audited(api_client, responder, record, variant):
    api_client.get(f"/photos/{PhotoFactory(record=record).id}/{variant}").getvalue()

    event = AuditEvent.objects.get(action=AuditAction.PHOTO_READ)
    assert (event.user_id, event.record_ids) == (responder.id, [record.id])


def test_photo_of_a_deleted_record_is_not_found(api_client, supervisor, record):
    photo = PhotoFactory(record=record)
    delete_record(user=supervisor, record_id=record.id)

    assert api_client.get(f"/photos/{photo.id}/file").status_code == 404


@pytest.mark.parametrize("prefix", ["/", "/media/", "/static/"])
def test_remote_key_is_not_a_url(api_client, record, prefix):
    assert api_client.get(prefix + PhotoFactory(record=record).file.name).status_code == 404


def test_missing_stored_file_is_not_found_and_logged(api_client, record, caplog):
    photo = PhotoFactory(record=record)
    photo.file.storage.delete(photo.file.name)

    response = api_client.get(f"/photos/{photo.id}/file")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
    assert f"photo {photo.id} is missing" in caplog.text
