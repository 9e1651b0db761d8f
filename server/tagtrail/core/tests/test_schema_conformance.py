"""Sends valid and invalid requests that Schemathesis generates from openapi.yaml to the in-process application.

FUZZ_EXAMPLE_COUNT sets the maximum number of requests per operation and mode, and FUZZ_SEED the seed.
With `-rP`, pytest reports each operation's response counts.
"""

import os
import sys
from collections import Counter

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction
from hypothesis import strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tagtrail.accounts.services import create_device_session, issue_tokens
from tagtrail.accounts.tests.oauth import REDIRECT_URI
from tagtrail.core.tests.fuzzing import create_entities, get_path_id, get_stored_values, replace_values

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "20"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
OPERATIONS = [operation for path in schema for operation in schema[path].values()]


@pytest.fixture
def application(db, settings):
    """The WSGI application. As under Django's test client, a request leaves the test's connection open."""
    settings.ALLOWED_HOSTS = ["localhost"]
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield WSGIHandler()
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def get_generation_modes(operation):
    has_input = operation.definition.raw.keys() & {"parameters", "requestBody"}
    return list(schemathesis.GenerationMode) if has_input else [schemathesis.GenerationMode.POSITIVE]


@pytest.mark.parametrize(
    ("operation", "mode"),
    [
        pytest.param(operation, mode, id=f"{operation.label} {mode.value}")
        for operation in OPERATIONS
        for mode in get_generation_modes(operation)
    ],
)
def test_responses_match_schema(application, operation, mode):
    entities = create_entities()
    tokens = issue_tokens(device_session=create_device_session(user=entities.user))
    # The in-process transport does not decompress responses.
    headers = {"Authorization": f"Bearer {tokens['access_token']}", "Accept-Encoding": "identity"}
    values = get_stored_values(entities) | {"refresh_token": tokens["refresh_token"], "redirect_uri": REDIRECT_URI}
    status_counts = Counter()

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        # Shrinking one failure would take longer than the whole suite.
        phases=[hypothesis.Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(
        case=operation.as_strategy(generation_mode=mode),
        uses_stored_values=strategies.sampled_from([True, True, True, False]),
    )
    def send_request(case, uses_stored_values):
        if uses_stored_values:
            case.body, case.query = replace_values(case.body, values), replace_values(case.query, values)
            if "{id}" in case.path:
                case.path_parameters = {"id": get_path_id(entities, case.path)}
        # The rollback gives each request the same state, so a failing request reproduces alone.
        with transaction.atomic():
            response = case.call(app=application, base_url="http://localhost", headers=headers)
            transaction.set_rollback(True)
        status_counts[response.status_code] += 1
        case.validate_response(response, checks=CHECKS)

    send_request()

    sys.stdout.write(f"{status_counts.total()} requests: {dict(status_counts)}\n")
