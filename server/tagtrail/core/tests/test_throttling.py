from unittest.mock import Mock

import pytest

from tagtrail.accounts.services import create_device_session, issue_tokens
from tagtrail.accounts.tests.oauth import post_form
from tagtrail.core import throttling
from tagtrail.core.rate_limiter import RateLimiter


@pytest.fixture
def single_request_limits(monkeypatch):
    for name in ("device_session_limiter", "sign_in_limiter"):
        monkeypatch.setattr(throttling, name, RateLimiter(burst_size=1, requests_per_second=0.5, get_time=lambda: 0))


def refresh_token(client, token):
    return post_form(client, "/auth/token", grant_type="refresh_token", refresh_token=token)


def assert_throttled(response):
    assert (response.status_code, response.json()["code"], response["Retry-After"]) == (429, "throttled", "2")


def test_limiter_refills_up_to_its_burst_size():
    get_time = Mock(return_value=0)
    limiter = RateLimiter(burst_size=2, requests_per_second=4, get_time=get_time)

    for now in (0, 3600):
        get_time.return_value = now
        assert [limiter.consume_token("key") for _ in range(3)] == [0, 0, 0.25]


def test_limiter_evicts_the_least_recently_used_key():
    limiter = RateLimiter(burst_size=1, requests_per_second=1, max_key_count=2, get_time=lambda: 0)
    for key in ("a", "b", "a", "c"):
        limiter.consume_token(key)

    assert [limiter.consume_token(key) for key in ("a", "b")] == [1, 0]


@pytest.mark.parametrize(
    ("limiter", "request_count"),
    [
        pytest.param(throttling.device_session_limiter, 10_000, id="a backlog of single writes"),
        pytest.param(throttling.sign_in_limiter, 200 * 3 * 5, id="200 phones that each sign in 5 times"),
    ],
)
def test_default_limit_exceeds_a_busy_incident(limiter, request_count):
    assert not any(limiter.consume_token("busy incident") for _ in range(request_count))


@pytest.mark.usefixtures("single_request_limits")
class TestApiThrottle:
    def test_refuses_a_device_session_past_its_limit(self, create_api_client, responder):
        client = create_api_client(responder)
        client.get("/me")

        assert_throttled(client.get("/me"))

    def test_counts_each_device_session_behind_one_address_separately(self, create_api_client, responder):
        assert [create_api_client(responder).get("/me").status_code for _ in range(3)] == [200] * 3

    def test_counts_invalid_tokens_by_address_and_ignores_an_untrusted_forwarded_header(self, client, db):
        refresh_token(client, "first")
        client.defaults["HTTP_X_FORWARDED_FOR"] = "192.0.2.1"

        assert_throttled(refresh_token(client, "second"))

    def test_counts_a_valid_refresh_token_apart_from_its_address(self, client, responder):
        token = issue_tokens(device_session=create_device_session(user=responder))["refresh_token"]
        refresh_token(client, "invalid")

        assert refresh_token(client, token).status_code == 200
        assert_throttled(refresh_token(client, token))

    def test_exempts_the_health_route(self, client):
        assert [client.get("/health").status_code for _ in range(2)] == [204] * 2
