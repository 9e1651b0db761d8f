/** @typedef {import("../api").components["schemas"]} Schemas */

export function createHandoverCalls(callApi) {
  const postEntity = ({ expectedId, ...config }) =>
    callApi({ ...config, method: "post", isExpected: (body) => body?.id === expectedId });

  return {
    /** @returns {Promise<Schemas["Record"]>} */
    createStatusEvent: ({ recordId, event, idempotencyKey }) =>
      postEntity({
        url: `/records/${recordId}/status-events`,
        data: event,
        idempotencyKey,
        expectedId: recordId,
      }),

    /** @returns {Promise<Schemas["Notification"]>} */
    createNotification: ({ notification, idempotencyKey }) =>
      postEntity({ url: "/notifications", data: notification, idempotencyKey, expectedId: notification.id }),

    /** @returns {Promise<Schemas["Notification"]>} */
    replyToNotification: ({ notificationId, reply, idempotencyKey }) =>
      postEntity({
        url: `/notifications/${notificationId}/reply`,
        data: reply,
        idempotencyKey,
        expectedId: notificationId,
      }),
  };
}
