import { createAuthenticatedTransport } from "./createAuthenticatedTransport";
import { createApiError, createMalformedResponseError } from "./errors";
import { getClockOffsetMs } from "./getClockOffsetMs";
import { createArrivalReportCalls } from "./resources/arrivalReports";
import { createAssessmentCalls } from "./resources/assessments";
import { createChangeCalls } from "./resources/changes";
import { createDirectoryCalls } from "./resources/directory";
import { createHandoverCalls } from "./resources/handover";
import { createIncidentCalls } from "./resources/incidents";
import { createPhotoCalls } from "./resources/photos";
import { createRecordCalls } from "./resources/records";
import { isErrorResponse, isSuccessStatus } from "./responses";

/**
 * Each call resolves with the response body, or rejects with an ApiError, a NetworkError or a
 * SessionEndedError.
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {() => string | Promise<string>} options.getAccessToken
 * @param {(rejectedToken: string) => Promise<string>} options.refreshAccessToken
 * @param {AbortSignal} [options.signal] Aborts every call.
 * @param {(error: import("./errors").SessionEndedError) => void} [options.onSessionEnded]
 * @param {(offsetMs: number) => void} [options.onClockOffset] Server clock minus device clock.
 */
export function createApiClient({ signal, onClockOffset, ...transportOptions }) {
  const sendRequest = createAuthenticatedTransport(transportOptions);

  /** `isExpected(body, response)` tells whether a 2xx response is this call's result. */
  async function callApi({ isExpected, idempotencyKey, headers, ...config }) {
    const sentAt = Date.now();
    const response = await sendRequest({
      ...config,
      signal,
      headers: { ...headers, "Idempotency-Key": idempotencyKey },
    });
    const { status, data: body } = response;

    const isSuccess = isSuccessStatus(status) && isExpected(body, response);
    if (!isSuccess && !isErrorResponse({ status, body })) {
      throw createMalformedResponseError(response);
    }
    // The Date header of a held request can be as old as the request.
    if (!config.params?.wait) reportClockOffset(response, sentAt);
    if (!isSuccess) throw createApiError({ status, body });
    return body;
  }

  function reportClockOffset(response, sentAt) {
    const serverTime = Date.parse(response.headers.date);
    if (Number.isNaN(serverTime)) return;
    onClockOffset?.(getClockOffsetMs({ serverTime, sentAt, receivedAt: Date.now() }));
  }

  return {
    ...createArrivalReportCalls(callApi),
    ...createAssessmentCalls(callApi),
    ...createChangeCalls(callApi),
    ...createDirectoryCalls(callApi),
    ...createHandoverCalls(callApi),
    ...createIncidentCalls(callApi),
    ...createPhotoCalls(callApi),
    ...createRecordCalls(callApi),
  };
}
