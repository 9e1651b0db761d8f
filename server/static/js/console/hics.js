const printButton = document.querySelector("#print-button");

printButton.addEventListener("click", () => window.print());

// Until the selection is submitted, the form still lists the people of the previous area. Receivers have no selector.
document.querySelector("[name=facility]")?.addEventListener("change", ({ target }) => {
  printButton.disabled = !target.selectedOptions[0].defaultSelected;
});
