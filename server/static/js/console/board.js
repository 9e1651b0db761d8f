const form = document.getElementById("record-filters");
let { pageNumber } = form.dataset;

/** Replaces all filters with the one that `button` names, so that the table lists exactly what it counts. */
function applyFilter(button) {
  for (const control of form.querySelectorAll("select, input[type=search]")) control.value = "";
  const { filter } = button.dataset;
  if (filter && button.ariaPressed !== "true") form.elements[filter].value = button.value;
  pageNumber = 1;
  form.requestSubmit();
  form.scrollIntoView({ block: "nearest" });
}

document.addEventListener("click", ({ target }) => {
  const button = target.closest("button");
  if (button?.name === "page") pageNumber = button.value;
  if (button?.hasAttribute("data-filter")) applyFilter(button);
});

form.addEventListener("input", () => {
  pageNumber = 1;
});

// htmx resends the value of a clicked button while it has focus, so each refresh would repeat "Next".
form.addEventListener("htmx:configRequest", ({ detail }) => {
  detail.formData.set("page", pageNumber);
});

// Resolving an arrival report moves the next one under the pointer, where a double click would resolve it too.
document.addEventListener(
  "click",
  (event) => {
    if (event.detail > 1 && event.target.closest(".arrival-report button")) event.stopPropagation();
  },
  { capture: true },
);
