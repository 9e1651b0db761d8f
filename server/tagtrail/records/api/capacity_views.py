from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from tagtrail.accounts.authentication import AuthenticatedRequest
from tagtrail.core.idempotency import WriteResult, run_idempotent_request
from tagtrail.incidents.selectors import get_visible_incidents
from tagtrail.incidents.serializers import IncidentSerializer, get_serialized_incident
from tagtrail.records.api.capacity_serializers import CapacityStatementSerializer
from tagtrail.records.services.capacity import set_capacity


class CapacityView(APIView):
    @extend_schema(operation_id="setCapacity", request=CapacityStatementSerializer, responses=IncidentSerializer)
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """State the capacity of the receiver's facility. An older statement never replaces a newer one."""

        def apply_write() -> WriteResult:
            arguments = CapacityStatementSerializer().run_validation(request.data)
            set_capacity(user=request.user, incident_id=id, **arguments)
            return WriteResult(status.HTTP_200_OK, get_serialized_incident(request.user, id))

        return run_idempotent_request(
            request, apply_write=apply_write, visible_entities=get_visible_incidents(request.user)
        )
