import {
  applyNotification,
  applyReply,
  applyStatusEvent,
  findNotification,
  isNotificationStale,
  isReplyStale,
  isStatusEventStale,
} from "~/domain/handover";
import { buildPendingNotification } from "~/domain/notifications";
import { canMakeTransition, canNotify, canReply } from "~/domain/permissions";
import { isValidTransition } from "~/domain/status";

import { createErrorResponse } from "../http";
import { saveRecord } from "../state";
import { withIdempotency } from "../withIdempotency";
import { checkRecordWrite } from "./records";

export const handoverRoutes = [
  { method: "POST", path: "/records/{id}/status-events", handle: withIdempotency(createStatusEvent) },
  { method: "POST", path: "/notifications", handle: withIdempotency(createNotification) },
  { method: "POST", path: "/notifications/{id}/reply", handle: withIdempotency(replyToNotification) },
];

function createStatusEvent({ state, user, id, body }) {
  if (!isValidTransition(body)) return createErrorResponse(400, "invalid_transition");
  const errorResponse = checkRecordWrite(state, id, (record) => canMakeTransition(user, record, body));
  if (errorResponse) return errorResponse;

  const record = state.records.get(id);
  const event = { ...body, by: user.id, byName: user.displayName };
  if (isStatusEventStale(record, event)) return createErrorResponse(409, "stale_status");
  return { status: 200, body: saveRecord(state, applyStatusEvent(record, event)) };
}

function createNotification({ state, user, body }) {
  const record = state.records.get(body.recordId);
  if (record && isNotificationStale(record)) return createErrorResponse(409, "stale_status");
  const errorResponse = checkRecordWrite(state, body.recordId, () => canNotify(user, record));
  if (errorResponse) return errorResponse;
  const hasAssessment = (assessmentId) => record.assessments.some(({ id }) => id === assessmentId);
  if (!body.assessmentIds.every(hasAssessment)) return createErrorResponse(400, "validation_error");

  const notification = {
    ...buildPendingNotification(user, record, body),
    deliveredAt: new Date().toISOString(),
  };
  const savedRecord = saveRecord(state, applyNotification(record, notification));
  return { status: 201, body: serializeNotification(savedRecord, body.id) };
}

function replyToNotification({ state, user, id, body }) {
  const record = [...state.records.values()].find((candidate) => findNotification(candidate, id));
  if (!record) return createErrorResponse(404, "not_found");
  // The permission follows the notification's facility, so a former destination gets stale_status.
  const destinationFacilityId = findNotification(record, id).facilityId;
  const errorResponse = checkRecordWrite(state, record.id, () => canReply(user, { destinationFacilityId }));
  if (errorResponse) return errorResponse;
  if (isReplyStale(record, id, body)) return createErrorResponse(409, "stale_status");

  const reply = { ...body, repliedBy: user.id, repliedByName: user.displayName };
  return { status: 200, body: serializeNotification(saveRecord(state, applyReply(record, id, reply)), id) };
}

function serializeNotification(record, notificationId) {
  return { ...findNotification(record, notificationId), tagNumber: record.tagNumber };
}
