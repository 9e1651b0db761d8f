from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.response import Response
from rest_framework.serializers import ListSerializer
from rest_framework.views import APIView

from tagtrail.accounts.authentication import AuthenticatedRequest
from tagtrail.core.idempotency import WriteResult, run_idempotent_request
from tagtrail.incidents import selectors
from tagtrail.incidents.models import IncidentStatus
from tagtrail.incidents.serializers import (
    IncidentCreationSerializer,
    IncidentSerializer,
    get_serialized_incident,
    serialize_incidents,
)
from tagtrail.incidents.services import create_incident, set_incident_status
from tagtrail.organisations.serializers import FacilitySerializer, UnitSerializer


class IncidentListView(APIView):
    @extend_schema(operation_id="listIncidents", responses=IncidentSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the user's active incidents and those closed within 7 days, newest first."""
        return Response(serialize_incidents(request.user, selectors.load_recent_incidents(request.user)))

    @extend_schema(
        operation_id="createIncident", request=IncidentCreationSerializer, responses={201: IncidentSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Create an incident in which the user's organisation and its partners participate."""

        def apply_write() -> WriteResult:
            arguments = IncidentCreationSerializer().run_validation(request.data)
            incident = create_incident(user=request.user, **arguments)
            return WriteResult(status.HTTP_201_CREATED, get_serialized_incident(request.user, incident.id))

        return run_idempotent_request(
            request, apply_write=apply_write, visible_entities=selectors.get_visible_incidents(request.user)
        )


class IncidentStatusView(APIView):
    incident_status: IncidentStatus

    @extend_schema(request=None, responses=IncidentSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Set the status of an incident of the supervisor's organisation. A closed incident is read-only."""

        def apply_write() -> WriteResult:
            set_incident_status(user=request.user, incident_id=id, status=self.incident_status)
            return WriteResult(status.HTTP_200_OK, get_serialized_incident(request.user, id))

        return run_idempotent_request(
            request, apply_write=apply_write, visible_entities=selectors.get_visible_incidents(request.user)
        )


@extend_schema_view(post=extend_schema(operation_id="closeIncident"))
class IncidentCloseView(IncidentStatusView):
    incident_status = IncidentStatus.CLOSED


@extend_schema_view(post=extend_schema(operation_id="reopenIncident"))
class IncidentReopenView(IncidentStatusView):
    incident_status = IncidentStatus.ACTIVE


class FacilityListView(APIView):
    @extend_schema(operation_id="listFacilities", responses=FacilitySerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the facilities of the user's organisation, its partners and its incidents' participants."""
        return Response(ListSerializer(selectors.get_visible_facilities(request.user), child=FacilitySerializer()).data)


class UnitListView(APIView):
    @extend_schema(operation_id="listUnits", responses=UnitSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the units of the user's organisation, its partners and its incidents' participants."""
        return Response(ListSerializer(selectors.get_visible_units(request.user), child=UnitSerializer()).data)
