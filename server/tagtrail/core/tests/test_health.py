import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_needs_no_token(client, method):
    assert client.generic(method, "/health").status_code == 204
