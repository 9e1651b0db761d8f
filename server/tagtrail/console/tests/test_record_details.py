import pytest
from django.urls import reverse
from django.utils import timezone

from tagtrail.records.tests.factories import RecordFactory


def get_record_url(record):
    return reverse("console:record", args=[record.id])


def test_owner_and_pet_link_to_each_other(sign_in, supervisor, incident):
    owner = RecordFactory(incident=incident)
    pet = RecordFactory(incident=incident, kind="pet", owner_id=owner.id)
    client = sign_in(supervisor)

    assert get_record_url(pet) in client.get(get_record_url(owner)).text
    assert get_record_url(owner) in client.get(get_record_url(pet)).text


def test_hides_owner_whom_receiver_cannot_see(sign_in, receiver, incident):
    owner = RecordFactory(incident=incident, last_name="Reyes")
    pet = RecordFactory(incident=incident, kind="pet", owner_id=owner.id, destination_facility=receiver.facility)

    content = sign_in(receiver).get(get_record_url(pet)).text

    assert "record is not available" in content
    assert "Reyes" not in content


@pytest.mark.parametrize("route", ["console:record", "console:inbox-details"])
def test_trend_lists_newest_observation_first(sign_in, receiver, responder, incident, route):
    record = RecordFactory(incident=incident, destination_facility=receiver.facility)
    for version, heart_rate in enumerate([96, 128], start=1):
        record.observations.create(
            version=version,
            triage="delayed",
            vitals={"hr": heart_rate},
            created_by=responder,
            observed_at=timezone.now(),
        )

    content = sign_in(receiver).get(reverse(route, args=[record.id])).text

    assert content.index("<td>128</td>") < content.index("<td>96</td>")
