from rest_framework.request import Request

from tagtrail.accounts.models import User


class AuthenticatedRequest(Request):
    """The static type of a request that has passed `IsAuthenticated`."""

    user: User
