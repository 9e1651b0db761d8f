import factory

from tagtrail.accounts.models import User
from tagtrail.organisations.tests.factories import OrganisationFactory

PASSWORD = "test-password"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    username = factory.Sequence(lambda index: f"user{index}")
    email = factory.LazyAttribute(lambda user: f"{user.username}@example.org")
    password = factory.django.Password(PASSWORD)
    display_name = factory.Sequence(lambda index: f"User {index}")
    organisation = factory.SubFactory(OrganisationFactory)
