import gzip

import pytest
from django.template.loader import render_to_string
from pytest_django.asserts import assertContains

ORIGIN = "http://localhost:8082"


def test_responses_are_gzipped_and_not_stored(client):
    response = client.get("/accounts/login/", headers={"Accept-Encoding": "gzip"})

    assert (response["Content-Encoding"], response["Cache-Control"]) == ("gzip", "no-store")


def test_api_response_is_gzipped_only_on_request(create_api_client, responder):
    client = create_api_client(responder)

    response = client.get("/me", headers={"Accept-Encoding": "gzip"})

    assert (response["Content-Encoding"], int(response["Content-Length"])) == ("gzip", len(response.content))
    assert gzip.decompress(response.content) == client.get("/me").content


def test_serves_static_files_without_collectstatic(client):
    assertContains(client.get("/static/css/tokens.css"), "--color-primary")


def test_cors_allows_sync_headers_for_listed_origin(client, settings):
    settings.CORS_ALLOWED_ORIGINS = [ORIGIN]

    response = client.options("/me", headers={"Origin": ORIGIN, "Access-Control-Request-Method": "PUT"})

    assert {"idempotency-key", "content-encoding"} <= set(response["Access-Control-Allow-Headers"].split(", "))
    assert response["Access-Control-Expose-Headers"] == "Date"


@pytest.mark.parametrize(
    ("accept", "expected_text"),
    [("text/html,*/*;q=0.8", "Page not found"), ("application/json", '"not_found"'), ("*/*", '"not_found"')],
)
def test_not_found_format_follows_accept_header(client, accept, expected_text):
    assertContains(client.get("/unknown", headers={"Accept": accept}), expected_text, status_code=404)


@pytest.mark.parametrize("status_code", [400, 403, 500])
def test_error_page_renders_without_context(status_code):
    assert "Tagtrail" in render_to_string(f"{status_code}.html")
