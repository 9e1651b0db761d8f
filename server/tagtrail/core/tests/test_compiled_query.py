import pytest
from django.db.models import F, JSONField, Value
from django.db.models.functions import Cast, Upper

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


def test_instance_has_its_fields_and_annotations():
    unit = UnitFactory(name="Medic 1")

    instance = CompiledQuery(Unit.objects.annotate(upper_name=Upper("name"))).fetch_instance()

    assert (instance.name, instance.organisation_id) == ("Medic 1", unit.organisation_id)
    assert instance.upper_name == "MEDIC 1"


def test_instance_defers_the_fields_that_the_queryset_omits():
    UnitFactory()
    queryset = Unit.objects.only("name")

    assert CompiledQuery(queryset).fetch_instance().get_deferred_fields() == queryset.get().get_deferred_fields()


def test_applies_the_converters_of_a_column():
    UnitFactory()
    queryset = Unit.objects.values_list(Cast(Value('{"hr": 80}'), JSONField()))

    assert CompiledQuery(queryset).fetch_rows()[0][0] == {"hr": 80}
