import { BULK_TIMEOUT_MS } from "../createTransport";
import { callLongPoll } from "../longPoll";
import { isEntityList } from "../responses";

export function createChangeCalls(callApi) {
  return {
    /** @returns {Promise<{cursor: string, incidentIds: string[]} | null>} Null if a `wait` found no change. */
    getChanges: ({ cursor, wait }) =>
      callLongPoll(callApi, {
        url: "/changes",
        cursor,
        wait,
        isExpected: (body) => typeof body?.cursor === "string" && Array.isArray(body.incidentIds),
      }),

    /** @param {{facilityId: string} | {recordId: string}} params */
    listNotifications: (params) =>
      callApi({ url: "/notifications", params, timeout: BULK_TIMEOUT_MS, isExpected: isEntityList }),
  };
}
