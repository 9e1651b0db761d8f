"""Replaces one field of each console form at a time with a value that no page offers."""

from urllib.parse import urlencode

import pytest
from django.db import transaction

from tagtrail.core.tests.fuzzing import create_entities

EXTREME_VALUES = [
    "a\x00b",
    b"\xed\xa0\xbd",
    "ß" * 64,
    "a" * 20_000,
    "9" * 30,
    "9" * 5_000,
    "-1",
    "NaN",
    "\\%_([",
    "\u0301",
    "0001-01-01T00:00",
    "0001-01-01T00:00+23:59",
    "2020-01-01T00:00+23:59",
    "9999-12-31T23:59",
]
TIMESTAMP = "2020-01-01T00:00"
BOARD_FIELDS = dict.fromkeys(["search", "status", "destination", "page"], "")
AUDIT_FIELDS = dict.fromkeys(["user", "record", "event_action", "start_time", "end_time", "before", "after"], "")


@pytest.mark.parametrize(
    ("method", "path", "fields"),
    [
        ("GET", "incidents", {"page": "1"}),
        ("POST", "incidents/{incident.id}", BOARD_FIELDS),
        ("GET", "incidents/{incident.id}/hics-254", {"facility": ""}),
        ("POST", "inbox", {"section": "incoming", "page": "1", "query": "", "alerts_since": TIMESTAMP}),
        ("POST", "inbox/notifications/confirm", {"selected": "{notification.id}"}),
        ("POST", "inbox/notifications/{notification.id}/divert", {"choice": "", "text": "CT down"}),
        ("POST", "inbox/incidents/{incident.id}/capacity", {"immediate": "1", "delayed": "1", "minor": "1"}),
        ("POST", "inbox/arrival-reports", {"incident": "{incident.id}", "tag_number": "T-2"}),
        ("POST", "status-events/{status_event.id}/void", {"reason": "Wrong patient"}),
        ("POST", "search", {"query": "T-1"}),
        ("POST", "audit", AUDIT_FIELDS),
    ],
)
def test_answers_extreme_values_without_a_server_error(db, sign_in, method, path, fields):
    entities = create_entities()
    client = sign_in(entities.user)
    client.cookies["time_zone"] = "America/Los_Angeles"
    client.raise_request_exception = False
    url = f"/console/{path.format_map(vars(entities))}"
    valid_values = {name: value.format_map(vars(entities)) for name, value in fields.items()}

    @transaction.atomic
    def submit_form(overrides):
        form = urlencode(valid_values | overrides)
        if method == "GET":
            response = client.get(f"{url}?{form}")
        else:
            response = client.post(url, form, "application/x-www-form-urlencoded")
        transaction.set_rollback(True)
        return response.status_code

    assert submit_form({}) == 200
    overrides = [{name: value} for name in fields for value in EXTREME_VALUES]
    assert [f"{override!r:.60}" for override in overrides if submit_form(override) >= 500] == []
