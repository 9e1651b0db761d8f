const filterForm = document.getElementById("inbox-filter");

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

document.getElementById("action-dialog").addEventListener("input", ({ target }) => {
  const { choice, text } = target.form.elements;
  if (target === text) choice.forEach((radio) => (radio.checked = false));
  if (target.name === "choice") text.value = "";
});
