for (const toggle of document.querySelectorAll(".password-toggle")) {
  const input = document.getElementById(toggle.getAttribute("aria-controls"));

  // Keeps the focus in the input, so that the phone's keyboard stays open.
  toggle.addEventListener("mousedown", (event) => event.preventDefault());
  toggle.addEventListener("click", () => {
    input.type = input.type === "password" ? "text" : "password";
    toggle.setAttribute("aria-pressed", String(input.type === "text"));
  });
  // Browsers keep the value of a submitted text input in their autofill history.
  input.form.addEventListener("submit", () => {
    input.type = "password";
  });
}
