from itertools import product

import pytest

from tagtrail.accounts.tests.factories import UserFactory
from tagtrail.organisations.tests.factories import FacilityFactory, UnitFactory
from tagtrail.records.permissions import can_view_record
from tagtrail.records.selectors import get_visible_records
from tagtrail.records.tests.factories import RecordFactory


@pytest.mark.parametrize(
    ("roles", "expected_count"),
    [
        (["responder"], 9),
        (["supervisor"], 9),
        (["transport"], 3),
        (["receiver"], 3),
        (["transport", "receiver"], 5),
        ([], 0),
    ],
)
def test_selector_agrees_with_predicate(incident, roles, expected_count):
    user = UserFactory(organisation=incident.organisation, roles=roles, unit=UnitFactory(), facility=FacilityFactory())
    assignments = product([None, user.unit, UnitFactory()], [None, user.facility, FacilityFactory()])
    records = [
        RecordFactory(incident=incident, unit=unit, destination_facility=facility) for unit, facility in assignments
    ]

    visible_records = set(get_visible_records(user))

    assert visible_records == {record for record in records if can_view_record(user, record)}
    assert len(visible_records) == expected_count


@pytest.mark.parametrize("role", ["transport", "receiver"])
def test_unassigned_user_does_not_see_unassigned_records(incident, role):
    RecordFactory(incident=incident)

    assert not get_visible_records(UserFactory(organisation=incident.organisation, roles=[role]))


def test_excludes_incidents_of_other_organisations(supervisor):
    RecordFactory()

    assert not get_visible_records(supervisor)
