import { BACKGROUND_HEADER, isBackgroundRequest, reloadPage, requestRefresh } from "./refresh.js";

const CHECK_INTERVAL_MS = 10_000;

const { body } = document;

/**
 * Removes identifying data from the screen once the session is idle or has ended. Tabs share the session,
 * so the server decides. While it is unreachable, this tab's last request starts the idle timeout.
 */
export function monitorSession({ isLivePage }) {
  let lastActivityTime = Date.now();

  document.addEventListener("htmx:afterRequest", ({ detail }) => {
    if (!detail.successful) return;
    if (isBackgroundRequest(detail)) body.removeAttribute("data-locked");
    else lastActivityTime = Date.now();
  });

  setInterval(async () => {
    const state = await fetchSessionState();
    const isPageIdle = body.hasAttribute("data-idle");
    const hasTimedOut = Date.now() - lastActivityTime >= body.dataset.idleTimeoutSeconds * 1000;

    if (state === "ended" || (state === "active" && isPageIdle) || (state === "idle" && !isLivePage)) {
      reloadPage();
    } else if (!isPageIdle && (state === "idle" || (state === "unknown" && hasTimedOut))) {
      enterIdleState();
    }
  }, CHECK_INTERVAL_MS);
}

/** @returns {Promise<"active"|"idle"|"ended"|"unknown">} */
async function fetchSessionState() {
  try {
    const response = await fetch(body.dataset.sessionUrl, {
      headers: { [BACKGROUND_HEADER]: "1" },
      redirect: "manual",
      signal: AbortSignal.timeout(CHECK_INTERVAL_MS),
    });
    if (response.type === "opaqueredirect") return "ended";
    if (!response.ok) return "unknown";
    const { userId, isIdle } = await response.json();
    if (userId !== body.dataset.userId) return "ended";
    return isIdle ? "idle" : "active";
  } catch {
    return "unknown";
  }
}

/** Conceals the content until a refresh replaces it. A reload would revoke the permission to play sound. */
function enterIdleState() {
  body.toggleAttribute("data-idle", true);
  body.toggleAttribute("data-locked", true);
  for (const dialog of document.querySelectorAll("dialog[open]")) dialog.close();
  for (const input of document.querySelectorAll("input[type=search]")) input.value = "";
  requestRefresh();
}
