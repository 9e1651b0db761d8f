import pytest

from tagtrail.records.tests.fixtures import incident, put_record  # noqa: F401


@pytest.fixture
def get_feed(create_api_client, incident):  # noqa: F811
    def get(user, since=None):
        return create_api_client(user).get(f"/incidents/{incident.id}/records", {"since": since} if since else {})

    return get
