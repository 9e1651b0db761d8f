import factory
from django.utils import timezone

from tagtrail.incidents.models import Incident, IncidentStatus, IncidentType
from tagtrail.organisations.tests.factories import OrganisationFactory


class IncidentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Incident
        skip_postgeneration_save = True

    class Params:
        closed = factory.Trait(status=IncidentStatus.CLOSED, closed_at=factory.LazyFunction(timezone.now))

    organisation = factory.SubFactory(OrganisationFactory)
    name = factory.Sequence(lambda index: f"Incident {index}")
    type = IncidentType.MCI
    started_at = factory.LazyFunction(timezone.now)

    @factory.post_generation
    def other_participants(self, create, organisations):
        if create:
            self.participants.add(self.organisation, *(organisations or ()))
