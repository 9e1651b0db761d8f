from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from tagtrail.accounts.authentication import AuthenticatedRequest
from tagtrail.core.idempotency import WriteResult, run_idempotent_request
from tagtrail.records.api.assessment_serializers import AssessmentCreationSerializer, AssessmentSerializer
from tagtrail.records.selectors import get_visible_assessments
from tagtrail.records.services.assessment import create_assessment


class AssessmentListView(APIView):
    @extend_schema(
        operation_id="createAssessment", request=AssessmentCreationSerializer, responses={201: AssessmentSerializer}
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Add an assessment to a record without changing its `version`. The server computes `positive`."""

        def apply_write() -> WriteResult:
            arguments = AssessmentCreationSerializer().run_validation(request.data)
            assessment = create_assessment(user=request.user, record_id=id, **arguments)
            return WriteResult(status.HTTP_201_CREATED, AssessmentSerializer(assessment).data)

        return run_idempotent_request(
            request, apply_write=apply_write, visible_entities=get_visible_assessments(request.user)
        )
