import { isBackgroundRequest } from "./refresh.js";

const DEFAULT_MESSAGE = "The server could not finish your request. Try again.";
// XMLHttpRequest reports a network error or a timeout as status 0.
const MESSAGES_BY_STATUS = {
  0: "The server did not answer. Check your connection, then try again.",
  403: "That was not allowed. Reload the page, then try again.",
  404: "That is no longer available. Reload the page.",
  429: "Too many attempts. Wait a minute, then try again.",
};

/** Calls `listener` with the event detail of each failed htmx request. An aborted request is no failure. */
export function addRequestErrorListener(listener) {
  for (const eventType of ["htmx:sendError", "htmx:timeout", "htmx:responseError"]) {
    document.addEventListener(eventType, ({ detail }) => listener(detail));
  }
}

/** Shows the failure of a request that the user made, until their next request. */
export function reportRequestErrors() {
  const notice = document.getElementById("request-error");

  addRequestErrorListener((detail) => {
    if (isBackgroundRequest(detail)) return;
    // Everything outside a modal dialog is inert.
    (document.querySelector("dialog:modal") ?? document.getElementById("main")).append(notice);
    notice.querySelector("p").textContent = MESSAGES_BY_STATUS[detail.xhr.status] ?? DEFAULT_MESSAGE;
    notice.showPopover();
  });

  document.addEventListener("htmx:beforeRequest", ({ detail }) => {
    if (!isBackgroundRequest(detail)) notice.remove();
  });
}
