// A captive portal or proxy can answer any request with any status, and XMLHttpRequest follows
// redirects. These predicates identify a response of the Tagtrail API by its content.

export function isSuccessStatus(status) {
  return status >= 200 && status < 300;
}

export function isErrorResponse({ status, body }) {
  return status >= 400 && typeof body?.code === "string" && typeof body.message === "string";
}

export function isEntity(body) {
  return typeof body?.id === "string";
}

export function isEntityList(body) {
  return Array.isArray(body) && body.every(isEntity);
}

/** An empty response has only its status and the API's Cache-Control header to identify it. */
export function isNoContentResponse({ status, headers }) {
  return status === 204 && Boolean(headers["cache-control"]?.includes("no-store"));
}
