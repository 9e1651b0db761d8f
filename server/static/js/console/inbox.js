const SUCCESS_DISPLAY_MS = 4_000;

const filterForm = document.getElementById("inbox-filter");
const dialog = document.getElementById("inbox-dialog");
const dialogContent = document.getElementById("inbox-dialog-content");
const outcome = document.getElementById("inbox-outcome");

function setFilterValue(name, value) {
  filterForm.querySelector(`input[name=${name}]`).value = value;
}

// Stores the value of a tab, page or dismiss button, so that later refreshes send it too.
// The capture phase runs before htmx reads the form.
filterForm.addEventListener(
  "submit",
  ({ submitter }) => {
    if (submitter.name === "section") setFilterValue("page", 1);
    if (submitter.name === "page") window.scrollTo(0, 0);
    setFilterValue(submitter.name, submitter.value);
  },
  { capture: true },
);

// htmx would add the value of a focused button to each refresh, and so keep turning pages.
filterForm.addEventListener("htmx:configRequest", ({ detail }) => {
  new FormData(filterForm).forEach((value, name) => detail.formData.set(name, value));
});

filterForm.addEventListener("input", () => setFilterValue("page", 1));

// Enter would activate the form's first submit button, which is the Incoming tab.
filterForm.addEventListener("keydown", (event) => {
  if (event.key === "Enter") event.preventDefault();
});

dialogContent.addEventListener("htmx:afterSwap", () => {
  dialog.showModal();
  dialog.querySelector("[aria-invalid]")?.focus();
});

dialog.addEventListener("close", () => dialogContent.replaceChildren());

dialog.addEventListener("click", ({ target }) => {
  if (target.closest("[data-close-dialog]")) dialog.close();
});

dialog.addEventListener("input", ({ target }) => {
  const { choice, text } = target.form.elements;
  if (target === text) choice.forEach((radio) => (radio.checked = false));
  else text.value = "";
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
