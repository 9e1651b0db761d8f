import pytest
from django.core.exceptions import PermissionDenied, TooManyFieldsSent
from django.http import Http404
from rest_framework import exceptions

from tagtrail.core.exception_handler import handle_exception


@pytest.mark.parametrize(
    ("error", "expected_status", "expected_code"),
    [
        (TooManyFieldsSent(), 400, "parse_error"),
        (exceptions.AuthenticationFailed(), 401, "not_authenticated"),
        (PermissionDenied(), 403, "permission_denied"),
        (Http404(), 404, "not_found"),
        (exceptions.MethodNotAllowed("PATCH"), 405, "method_not_allowed"),
        (exceptions.Throttled(), 429, "throttled"),
        (RuntimeError(), 500, "server_error"),
    ],
)
def test_maps_exception_to_code(error, expected_status, expected_code):
    response = handle_exception(error, {})

    assert (response.status_code, response.data["code"]) == (expected_status, expected_code)
    assert response.data.keys() == {"code", "message"}


@pytest.mark.parametrize(
    ("detail", "expected_path"),
    [
        ({"vitals": {"dbp": ["Invalid."]}}, "vitals.dbp"),
        ({"vitals": {"non_field_errors": ["Invalid."]}}, "vitals"),
        ([{}, {"record": ["Invalid."]}], "1.record"),
        ("Invalid.", "body"),
    ],
)
def test_flattens_validation_errors(detail, expected_path):
    response = handle_exception(exceptions.ValidationError(detail), {})

    assert response.data["fields"] == {expected_path: ["Invalid."]}


def test_logs_unexpected_exception_without_returning_its_message(caplog):
    error = RuntimeError("Failing row contains (Alvarez)")

    response = handle_exception(error, {})

    assert "Alvarez" not in response.data["message"]
    assert caplog.records[0].exc_info[1] is error
