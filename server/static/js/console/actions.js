const SUCCESS_DISPLAY_MS = 4_000;

const dialog = document.getElementById("action-dialog");
const dialogContent = document.getElementById("action-dialog-content");
const outcome = document.getElementById("action-outcome");

dialogContent.addEventListener("htmx:afterSwap", () => {
  dialog.showModal();
  dialog.querySelector("[aria-invalid]")?.focus();
});

dialog.addEventListener("close", () => dialogContent.replaceChildren());

dialog.addEventListener("click", ({ target }) => {
  if (target.closest("[data-close-dialog]")) dialog.close();
});

outcome.addEventListener("htmx:afterSwap", () => {
  const successNotice = outcome.querySelector(".notice-success");
  if (successNotice) setTimeout(() => successNotice.remove(), SUCCESS_DISPLAY_MS);
});

// The server retargets a finished form's response. An invalid or failed one leaves the dialog open.
dialog.addEventListener("htmx:afterRequest", ({ detail }) => {
  if (detail.target === outcome) dialog.close();
});

outcome.addEventListener("click", ({ target }) => {
  if (target.closest("button")) outcome.replaceChildren();
});
