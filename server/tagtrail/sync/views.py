from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.serializers import ListSerializer
from rest_framework.views import APIView

from tagtrail.accounts.authentication import AuthenticatedRequest
from tagtrail.core.idempotency import IDEMPOTENCY_HEADER
from tagtrail.core.limits import MAX_BATCH_SIZE
from tagtrail.records.api.upsert import build_upsert_write, run_upsert_writes
from tagtrail.sync.feed import read_feed_page
from tagtrail.sync.serializers import BatchItemSerializer, BatchResultSerializer, RecordFeedSerializer


class RecordFeedView(APIView):
    @extend_schema(
        operation_id="getRecordFeed",
        parameters=[OpenApiParameter("since", description="The previous page's `cursor`. Omit it for the first page.")],
        responses=RecordFeedSerializer,
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Read an incident's changes in commit order. After a 410, download again without `since`."""
        return Response(read_feed_page(user=request.user, incident_id=id, since=request.query_params.get("since")))


class RecordBatchView(APIView):
    @extend_schema(
        operation_id="upsertRecords",
        parameters=[OpenApiParameter(IDEMPOTENCY_HEADER, location=OpenApiParameter.HEADER, exclude=True)],
        request=BatchItemSerializer(many=True),
        responses=BatchResultSerializer(many=True),
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Upsert up to 100 distinct records of one incident. Each item is answered as its PUT would be."""
        items = ListSerializer(child=BatchItemSerializer(), max_length=MAX_BATCH_SIZE).run_validation(request.data)
        if len({item["key"] for item in items}) < len(items):
            raise ValidationError("Every item of a batch must have a distinct idempotencyKey.")
        results = run_upsert_writes(request.user, [build_upsert_write(**item) for item in items])
        return Response([result._asdict() for result in results])
