* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-size-body) / 1.5 var(--font-family);
  overflow-wrap: anywhere;
}

h1 {
  font-size: var(--font-size-headline);
  line-height: 1.25;
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-4);
}

.muted {
  color: var(--color-text-muted);
}

.icon {
  flex: none;
  width: var(--icon-size, 24px);
  height: var(--icon-size, 24px);
  background: currentcolor;
}

svg.icon {
  background: none;
  fill: currentcolor;
  vertical-align: middle;
}

.button {
  display: grid;
  place-items: center;
  min-height: var(--target-size);
  padding: var(--space-2) var(--space-4);
  border: 0;
  border-radius: var(--radius-button);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font: 700 var(--font-size-title) var(--font-family);
  text-decoration: none;
  cursor: pointer;
}

.button-outlined {
  border: 1px solid currentcolor;
  background: var(--color-surface);
  color: var(--color-primary);
}

.button-tonal {
  background: var(--color-primary-container);
  color: var(--color-on-primary-container);
}

.button:hover {
  filter: brightness(0.94);
}

.button:active {
  filter: brightness(0.82);
}

.field {
  display: grid;
  gap: var(--space-1);
}

.field label {
  color: var(--color-text-muted);
  font-size: var(--font-size-secondary);
  font-weight: 600;
}

.field input {
  grid-area: 2 / 1;
  width: 100%;
  min-height: var(--target-size);
  padding: 0 var(--space-4);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-control);
  outline-offset: -1px;
  background: var(--color-surface);
  color: inherit;
  font: inherit;
}

.field [aria-invalid] {
  outline: 2px solid var(--color-error);
}

.errorlist {
  padding: 0;
  color: var(--color-error);
  font-size: var(--font-size-secondary);
  list-style: none;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
