import pytest
from pytest_django.asserts import assertContains

from tagtrail.core.limits import MAX_HEADER_BYTES, MAX_PHOTO_REQUEST_BYTES, MAX_URL_LENGTH


# Without the db fixture, any query before the refusal fails the test.
@pytest.mark.parametrize("path", ["/records/batch", "/console/search", "/accounts/login/"])
@pytest.mark.parametrize(
    ("environ", "expected_status", "expected_code"),
    [
        pytest.param({"QUERY_STRING": "a" * MAX_URL_LENGTH}, 414, "url_too_long", id="long query"),
        pytest.param({"QUERY_STRING": "q=%00"}, 400, "parse_error", id="NUL in query"),
        pytest.param({"PATH_INFO": "/admin/\x00"}, 400, "parse_error", id="NUL in path"),
        pytest.param({"HTTP_COOKIE": "a" * MAX_HEADER_BYTES}, 431, "headers_too_large", id="long header"),
        pytest.param({"CONTENT_LENGTH": MAX_PHOTO_REQUEST_BYTES + 1}, 413, "payload_too_large", id="long body"),
    ],
)
def test_refuses_request(client, path, environ, expected_status, expected_code):
    response = client.generic("POST", path, **environ)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


def test_answers_a_browser_with_a_page(client):
    response = client.get("/console/search?q=%00", headers={"Accept": "text/html,*/*;q=0.8"})

    assertContains(response, "Request not understood", status_code=400)
