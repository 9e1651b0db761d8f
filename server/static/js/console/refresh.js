/** The server does not count a request with this header as user activity. */
export const BACKGROUND_HEADER = "X-Background-Refresh";

const MIN_REFRESH_INTERVAL_MS = 500;

let isThrottled = false;
let isRefreshPending = false;

/** Dispatches `refresh` on the body at once, and coalesces further calls into one per interval. */
export function requestRefresh() {
  isRefreshPending = isThrottled;
  if (isThrottled) return;

  isThrottled = true;
  document.body.dispatchEvent(new Event("refresh"));
  setTimeout(() => {
    isThrottled = false;
    if (isRefreshPending) requestRefresh();
  }, MIN_REFRESH_INTERVAL_MS);
}

/** `detail` is that of an htmx request event. */
export function isBackgroundRequest(detail) {
  return BACKGROUND_HEADER in detail.requestConfig.headers;
}

/** Unlike `location.reload`, never repeats a POST. */
export function reloadPage() {
  location.replace(location.pathname + location.search);
}
