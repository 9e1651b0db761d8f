import gzip

import pytest

from tagtrail.core.limits import MAX_JSON_BYTES

OVERSIZED_BODY = b"[]".ljust(MAX_JSON_BYTES + 1)


@pytest.fixture
def post_body(create_api_client, responder):
    def send_request(body, content_type="application/json"):
        client = create_api_client(responder)
        return client.generic("POST", "/records/batch", body, content_type)

    return send_request


@pytest.mark.parametrize(
    ("body"),
    [
        pytest.param(b"[]".ljust(MAX_JSON_BYTES), id="maximum size"),
        pytest.param(gzip.compress(b"[]"), id="gzip"),
    ],
)
def test_accepts_body(post_body, body):
    response = post_body(body)

    assert (response.status_code, response.json()) == (200, [])


@pytest.mark.parametrize(
    ("body", "expected_status", "expected_code"),
    [
        pytest.param(OVERSIZED_BODY, 413, "payload_too_large", id="oversized"),
        pytest.param(OVERSIZED_BODY * 2, 413, "payload_too_large", id="past DATA_UPLOAD_MAX_MEMORY_SIZE"),
        pytest.param(gzip.compress(OVERSIZED_BODY), 413, "payload_too_large", id="oversized gzip"),
        pytest.param(b"\x1f\x8b corrupt body", 400, "parse_error", id="corrupt gzip"),
        pytest.param(gzip.compress(b"[]")[:-4], 400, "parse_error", id="truncated gzip"),
        pytest.param(gzip.compress(b"[]") + gzip.compress(b""), 400, "parse_error", id="second gzip member"),
        pytest.param(b'[{"a":', 400, "parse_error", id="truncated JSON"),
        pytest.param(b'["\xff"]', 400, "parse_error", id="invalid UTF-8"),
        pytest.param(b"[NaN]", 400, "parse_error", id="NaN"),
        pytest.param(b"[" * 50 + b"]" * 50, 400, "parse_error", id="past the depth limit"),
        pytest.param(b"[" * 100_000, 400, "parse_error", id="past the recursion limit"),
        pytest.param(rb'[{"a": "\u0000"}]', 400, "parse_error", id="NUL"),
        pytest.param(rb'["\ud83d"]', 400, "parse_error", id="unpaired surrogate"),
        pytest.param(rb'[{"\ud83d": 1}]', 400, "parse_error", id="unpaired surrogate in a key"),
        pytest.param(rb'[{"\u0000": 1}]', 400, "parse_error", id="NUL in a key"),
        pytest.param(b"[1e999]", 400, "parse_error", id="infinite number"),
        pytest.param(b"[" + b"9" * 5_000 + b"]", 400, "parse_error", id="huge integer"),
        pytest.param(b"[" + b"{}," * 50_000 + b"{}]", 413, "payload_too_large", id="too many values"),
    ],
)
def test_refuses_body(post_body, body, expected_status, expected_code):
    response = post_body(body)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


def test_refuses_other_content_types(post_body):
    response = post_body(b"[]", content_type="text/plain")

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_media_type")
