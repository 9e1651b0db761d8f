from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from tagtrail.accounts.authentication import AuthenticatedRequest
from tagtrail.core.idempotency import WriteResult, run_idempotent_request
from tagtrail.records.api.record_serializers import RecordSerializer, record_serializer
from tagtrail.records.api.status_event_serializers import StatusEventCreationSerializer
from tagtrail.records.preloading import preload_relations
from tagtrail.records.selectors import get_visible_records
from tagtrail.records.services.status_event import create_status_event


class StatusEventListView(APIView):
    @extend_schema(operation_id="createStatusEvent", request=StatusEventCreationSerializer, responses=RecordSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Change a record's status, not its `version`. See 400 `invalid_transition` and 409 `stale_status`."""
        visible_records = get_visible_records(request.user)

        def apply_write() -> WriteResult:
            arguments = StatusEventCreationSerializer().run_validation(request.data)
            create_status_event(user=request.user, record_id=id, **arguments)
            [record] = preload_relations(visible_records.filter(id=id))
            return WriteResult(status.HTTP_200_OK, record_serializer.to_representation(record))

        return run_idempotent_request(request, apply_write=apply_write, visible_entities=visible_records)
