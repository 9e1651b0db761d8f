from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from tagtrail.accounts.authentication import AuthenticatedRequest
from tagtrail.core.idempotency import WriteResult, run_idempotent_request
from tagtrail.incidents.selectors import get_visible_incidents
from tagtrail.incidents.serializers import IncidentSerializer, get_serialized_incident
from tagtrail.records.api.arrival_report_serializers import ArrivalReportCreationSerializer, ArrivalResolutionSerializer
from tagtrail.records.services.arrival_report import create_arrival_report, resolve_arrival_report


class ArrivalReportListView(APIView):
    @extend_schema(
        operation_id="createArrivalReport", request=ArrivalReportCreationSerializer, responses={201: IncidentSerializer}
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Report a tag at the receiver's facility. The response is the same whether or not a record has the tag."""

        def apply_write() -> WriteResult:
            arguments = ArrivalReportCreationSerializer().run_validation(request.data)
            create_arrival_report(user=request.user, incident_id=id, **arguments)
            return WriteResult(status.HTTP_201_CREATED, get_serialized_incident(request.user, id))

        return run_idempotent_request(
            request, apply_write=apply_write, visible_entities=get_visible_incidents(request.user)
        )


class ArrivalResolutionView(APIView):
    @extend_schema(
        operation_id="resolveArrivalReport", request=ArrivalResolutionSerializer, responses=IncidentSerializer
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Confirm or dismiss a report without changing a record. A resolved report keeps its status."""

        def apply_write() -> WriteResult:
            arguments = ArrivalResolutionSerializer().run_validation(request.data)
            report = resolve_arrival_report(user=request.user, report_id=id, **arguments)
            return WriteResult(status.HTTP_200_OK, get_serialized_incident(request.user, report.incident_id))

        return run_idempotent_request(
            request, apply_write=apply_write, visible_entities=get_visible_incidents(request.user)
        )
