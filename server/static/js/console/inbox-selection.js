let selectedIds = new Set();

function getCheckboxes() {
  return [...document.querySelectorAll("input[name=selected]")];
}

/** Stores the checked patients, so one who has left the list is no longer selected. */
function storeSelection() {
  const checkboxes = getCheckboxes();
  selectedIds = new Set(checkboxes.filter(({ checked }) => checked).map(({ value }) => value));

  const selectAll = document.getElementById("select-all");
  if (!selectAll) return;
  selectAll.checked = selectedIds.size === checkboxes.length;
  selectAll.indeterminate = selectedIds.size > 0 && !selectAll.checked;
}

document.addEventListener("change", ({ target }) => {
  if (target.id === "select-all") {
    for (const checkbox of getCheckboxes()) checkbox.checked = target.checked;
  }
  storeSelection();
});

// A refresh morphs each checkbox to the server's markup, which is unchecked.
document.addEventListener("htmx:afterSwap", () => {
  for (const checkbox of getCheckboxes()) checkbox.checked = selectedIds.has(checkbox.value);
  storeSelection();
});
