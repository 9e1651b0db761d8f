from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from tagtrail.accounts.models import User
from tagtrail.accounts.serializers import ProfileSerializer


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        """Return the profile and roles of the signed-in user."""
        return Response(ProfileSerializer(cast(User, request.user)).data)
