import factory

from tagtrail.organisations.models import Capability, Facility, Organisation, Unit


class OrganisationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Organisation

    name = factory.Sequence(lambda index: f"Organisation {index}")
    requires_totp = False


class FacilityFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Facility

    organisation = factory.SubFactory(OrganisationFactory)
    name = factory.Sequence(lambda index: f"Facility {index}")
    capabilities = factory.List([Capability.GENERAL])


class UnitFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Unit

    organisation = factory.SubFactory(OrganisationFactory)
    name = factory.Sequence(lambda index: f"Unit {index}")
