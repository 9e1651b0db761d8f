/** A well-formed error response of the Tagtrail API. */
export class ApiError extends Error {
  constructor({ status, code, record }) {
    super(`The API responded with status ${status} and code ${code}.`);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.record = record;
  }
}

/** No well-formed response arrived, so the server may or may not have processed the request. */
export class NetworkError extends Error {
  constructor(message) {
    super(message);
    this.name = "NetworkError";
  }
}

/** The server explicitly rejected the credentials of the device session. */
export class SessionEndedError extends Error {
  constructor({ isDeviceRevoked = false } = {}) {
    super("The server rejected the device session.");
    this.name = "SessionEndedError";
    /** Whether an administrator ended the session, as opposed to an expiry or a server restore. */
    this.isDeviceRevoked = isDeviceRevoked;
  }
}

/** @param {{status: number, body: import("./api").components["schemas"]["Error"]}} response */
export function createApiError({ status, body }) {
  return new ApiError({ status, code: body.code, record: body.record });
}

export function createMalformedResponseError({ config, status }) {
  return new NetworkError(`The response to ${config.url} (status ${status}) is malformed.`);
}
