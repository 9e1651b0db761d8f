.button {
  --icon-size: 20px;

  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-2);
  border-radius: var(--radius-control);
  font-size: var(--font-size-body);
  overflow-wrap: normal;
}

.button-compact {
  padding: var(--space-1) var(--space-3);
  font-size: var(--font-size-secondary);
}

.button:disabled {
  opacity: 0.45;
  filter: none;
  cursor: default;
}

:where(input:not([type="checkbox"], [type="radio"]), select, textarea) {
  max-width: 100%;
  min-height: var(--target-size);
  padding: var(--space-2) var(--space-3);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  color: inherit;
  font: inherit;
}

select {
  padding-right: var(--space-8);
  text-overflow: ellipsis;
  /* The native arrow ignores padding. */
  appearance: none;
  background: conic-gradient(from -45deg at bottom, currentcolor 90deg, transparent 0) right 10px center /
    10px 5px no-repeat var(--color-surface);
}

:where(input[type="checkbox"], input[type="radio"]) {
  width: 20px;
  height: 20px;
  accent-color: var(--color-primary);
}

::placeholder {
  color: var(--color-text-muted);
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

.field {
  align-content: start;
}

.field :is(select, textarea) {
  width: 100%;
}

.choice-field {
  display: grid;
  justify-items: start;
  gap: var(--space-1);
}

.choice-field fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-2);
}

.choice-field legend {
  padding: 0 0 var(--space-1);
  color: var(--color-text-muted);
  font-size: var(--font-size-secondary);
  font-weight: 600;
}

.choice-field label {
  display: flex;
  align-items: center;
  gap: var(--space-2);
  min-height: var(--target-size);
  padding-inline: var(--space-3);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-control);
  cursor: pointer;
}

.choice-field label:has(:checked) {
  border-color: var(--color-primary);
  background: var(--color-primary-container);
}
