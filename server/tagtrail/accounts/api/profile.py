from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from tagtrail.accounts.authentication import AuthenticatedRequest
from tagtrail.accounts.serializers import ProfileSerializer


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Return the profile and roles of the signed-in user."""
        return Response(ProfileSerializer(request.user).data)
