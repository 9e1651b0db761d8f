from functools import partial
from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.serializers import ListSerializer
from rest_framework.status import HTTP_204_NO_CONTENT
from rest_framework.views import APIView

from tagtrail.accounts.authentication import AuthenticatedRequest
from tagtrail.core.idempotency import IDEMPOTENCY_HEADER
from tagtrail.core.limits import MAX_BATCH_SIZE
from tagtrail.incidents.permissions import can_resolve_arrival_report
from tagtrail.records.api.upsert import build_upsert_write, run_upsert_writes
from tagtrail.records.permissions import get_assignment_ids
from tagtrail.sync.changes import read_changes
from tagtrail.sync.feed import read_feed_page
from tagtrail.sync.long_poll import WAIT_TIMEOUT_SECONDS, WAIT_TOPICS_HEADER
from tagtrail.sync.record_cache import cache_representations
from tagtrail.sync.selectors import get_session_epoch
from tagtrail.sync.serializers import (
    BatchItemSerializer,
    BatchResultSerializer,
    ChangesSerializer,
    RecordFeedSerializer,
)

LONG_POLL_PARAMETERS = [
    OpenApiParameter("since", description="The previous response's `cursor`. Omit it in the first request."),
    OpenApiParameter(
        "wait",
        bool,
        description=f"With `since`, holds a request that has nothing new for at most {WAIT_TIMEOUT_SECONDS} seconds.",
    ),
]
NO_CHANGE_RESPONSE = OpenApiResponse(description="`wait` is true and nothing is new. `since` remains valid.")


def is_long_poll(request: AuthenticatedRequest) -> bool:
    return request.query_params.get("wait") == "true" and bool(request.query_params.get("since"))


def build_wait_response(topics: list[UUID]) -> Response:
    """Return a 204 that `LongPollMiddleware` holds until a change event names one of `topics`."""
    return Response(status=HTTP_204_NO_CONTENT, headers={WAIT_TOPICS_HEADER: " ".join(map(str, topics))})


class RecordFeedView(APIView):
    @extend_schema(
        operation_id="getRecordFeed",
        parameters=LONG_POLL_PARAMETERS,
        responses={200: RecordFeedSerializer, 204: NO_CHANGE_RESPONSE},
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Read an incident's changes in commit order. After a 410, download again without `since`."""
        page = read_feed_page(
            user=request.user,
            epoch=get_session_epoch(request.auth.id),
            incident_id=id,
            since=request.query_params.get("since"),
            omit_empty=is_long_poll(request),
        )
        return Response(page) if page else build_wait_response([id])


class ChangesView(APIView):
    @extend_schema(
        operation_id="getChanges",
        parameters=LONG_POLL_PARAMETERS,
        responses={200: ChangesSerializer, 204: NO_CHANGE_RESPONSE},
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the incidents with a changed notification, destination, unit or arrival report for the user."""
        epoch = get_session_epoch(request.auth.id)
        changes = read_changes(user=request.user, epoch=epoch, since=request.query_params.get("since"))
        if is_long_poll(request) and not changes["incidentIds"]:
            topics = [request.user.id, *get_assignment_ids(request.user)]
            if can_resolve_arrival_report(request.user):
                topics.append(request.user.organisation_id)
            return build_wait_response(topics)
        return Response(changes)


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
        results = run_upsert_writes(
            request.user,
            [build_upsert_write(**item) for item in items],
            on_commit=partial(cache_representations, get_session_epoch(request.auth.id)),
        )
        return Response([result._asdict() for result in results])
