import { BACKGROUND_HEADER, isBackgroundRequest, reloadPage, requestRefresh } from "./refresh.js";
import { addRequestErrorListener } from "./request-errors.js";
import { connectSocket } from "./socket.js";

const POLL_INTERVAL_MS = 5_000;
const STATUSES = {
  connecting: { label: "Connecting", tone: "neutral" },
  live: { label: "Live", tone: "success" },
  polling: { label: `Reconnecting · updates every ${POLL_INTERVAL_MS / 1000} s`, tone: "warning" },
  stale: { label: "Not updating · retrying", tone: "error" },
};

/** Refreshes the page on each message of the socket at `path`, and polls while the socket is down. */
export function startLiveUpdates(path) {
  let socketStatus = STATUSES.connecting;
  let hasRefreshFailed = false;
  const updateStatus = () => renderStatus(hasRefreshFailed ? STATUSES.stale : socketStatus);

  function handleSocketEvent(status) {
    socketStatus = status;
    updateStatus();
    requestRefresh();
  }

  document.addEventListener("htmx:configRequest", ({ detail }) => {
    if (detail.triggeringEvent?.type === "refresh") detail.headers[BACKGROUND_HEADER] = "1";
  });

  addRequestErrorListener((detail) => {
    if (!isBackgroundRequest(detail)) return;
    // Access was revoked, so the data must leave the screen.
    if ([403, 404].includes(detail.xhr.status)) reloadPage();
    hasRefreshFailed = true;
    updateStatus();
  });

  document.addEventListener("htmx:afterRequest", ({ detail }) => {
    if (detail.successful && isBackgroundRequest(detail)) hasRefreshFailed = false;
    updateStatus();
  });

  connectSocket(path, {
    onMessage: () => handleSocketEvent(STATUSES.live),
    onDisconnect: () => handleSocketEvent(STATUSES.polling),
  });

  setInterval(() => {
    if (socketStatus !== STATUSES.live || hasRefreshFailed) requestRefresh();
  }, POLL_INTERVAL_MS);
}

function renderStatus({ label, tone }) {
  const badge = document.getElementById("live-status");
  // A screen reader announces every write to a status region.
  if (badge.textContent === label) return;
  badge.textContent = label;
  badge.className = `badge badge-${tone} live-status`;
}
