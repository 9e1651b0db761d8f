from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)
    # Signed-in phones probe this route without a token, and would read a 429 as no connection.
    throttle_classes = ()

    @extend_schema(operation_id="getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        """Confirm that the server is reachable. HEAD is also accepted."""
        return Response(status=status.HTTP_204_NO_CONTENT)
