from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from tagtrail.accounts.authentication import AuthenticatedRequest
from tagtrail.reports.selectors import get_incident_summary
from tagtrail.reports.serializers import IncidentSummarySerializer


class IncidentSummaryView(APIView):
    @extend_schema(operation_id="getIncidentSummary", responses=IncidentSummarySerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Count an incident's records for a supervisor, except those deleted or discharged as duplicates."""
        return Response(IncidentSummarySerializer(get_incident_summary(request.user, id)).data)
