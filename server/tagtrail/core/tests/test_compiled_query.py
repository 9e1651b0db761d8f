import pytest
from django.db.models import F

from tagtrail.core.compiled_query import CompiledQuery, IsAnyOf, Parameter
from tagtrail.organisations.models import Unit
from tagtrail.organisations.tests.factories import UnitFactory

pytestmark = pytest.mark.django_db

NAME_QUERY = CompiledQuery(Unit.objects.filter(name=Parameter("name")))
NAMES_QUERY = CompiledQuery(Unit.objects.filter(IsAnyOf(F("name"), Parameter("names"))).values_list("name"))


def test_binds_new_values_on_each_fetch():
    units = [UnitFactory(name="Medic 1"), UnitFactory(name="Medic 2")]

    assert [NAME_QUERY.fetch_instance(name=unit.name) for unit in units] == units


def test_reads_current_rows_on_each_fetch():
    unit = UnitFactory(name="Medic 1")
    NAME_QUERY.fetch_instance(name="Medic 1")

    unit.delete()

    assert NAME_QUERY.fetch_instance(name="Medic 1") is None


@pytest.mark.parametrize("name", ["O'Brien", '100% "A"', "{a,b}", "NULL", "back\\slash"])
def test_list_element_stays_text(name):
    UnitFactory(name=name)
    UnitFactory(name="a")

    assert NAMES_QUERY.fetch_rows(names=[name]) == [(name,)]


@pytest.mark.parametrize("names", [[], [None]])
def test_list_without_a_value_matches_nothing(names):
    UnitFactory()

    assert NAMES_QUERY.fetch_rows(names=names) == []
