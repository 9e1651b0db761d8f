from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from tagtrail.accounts.authentication import AuthenticatedRequest
from tagtrail.core.idempotency import WriteResult, run_idempotent_request
from tagtrail.records.api.notification_serializers import (
    REDACTED_VALUES,
    NotificationCreationSerializer,
    NotificationQuerySerializer,
    NotificationReplySerializer,
    NotificationWithTagSerializer,
)
from tagtrail.records.permissions import can_view_record
from tagtrail.records.selectors import get_unredacted_notifications, get_visible_notifications
from tagtrail.records.services.notification import send_notification
from tagtrail.records.services.notification_list import read_facility_notifications, read_record_notifications
from tagtrail.records.services.reply import reply_to_notification


class NotificationListView(APIView):
    @extend_schema(
        operation_id="listNotifications",
        parameters=[NotificationQuerySerializer],
        responses=NotificationWithTagSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the notifications of one record, or of one facility across recent incidents, newest first."""
        query = NotificationQuerySerializer().run_validation(request.query_params)
        if "record_id" in query:
            notifications = read_record_notifications(user=request.user, **query)
        else:
            notifications = read_facility_notifications(user=request.user, **query)

        serializer = NotificationWithTagSerializer()
        bodies = []
        for notification in notifications:
            body = serializer.to_representation(notification)
            bodies.append(body if can_view_record(request.user, notification.record) else body | REDACTED_VALUES)
        return Response(bodies)

    @extend_schema(
        operation_id="sendNotification",
        request=NotificationCreationSerializer,
        responses={201: NotificationWithTagSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Notify a facility and make it the record's destination. After arrival this is 409 `stale_status`."""

        def apply_write() -> WriteResult:
            arguments = NotificationCreationSerializer().run_validation(request.data)
            notification = send_notification(user=request.user, **arguments)
            return WriteResult(status.HTTP_201_CREATED, NotificationWithTagSerializer(notification).data)

        return run_idempotent_request(
            request, apply_write=apply_write, visible_entities=get_unredacted_notifications(request.user)
        )


class NotificationReplyView(APIView):
    @extend_schema(
        operation_id="replyToNotification", request=NotificationReplySerializer, responses=NotificationWithTagSerializer
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Confirm or divert. A closed notification, or a diversion after arrival, is 409 `stale_status`."""

        def apply_write() -> WriteResult:
            arguments = NotificationReplySerializer().run_validation(request.data)
            notification = reply_to_notification(user=request.user, notification_id=id, **arguments)
            return WriteResult(status.HTTP_200_OK, NotificationWithTagSerializer(notification).data)

        response = run_idempotent_request(
            request, apply_write=apply_write, visible_entities=get_visible_notifications(request.user)
        )
        # Outside apply_write, so that a replayed body is also redacted once the record is invisible.
        if status.is_success(response.status_code) and not (
            get_unredacted_notifications(request.user).filter(id=id).exists()
        ):
            response.data = {**response.data, **REDACTED_VALUES}
        return response
