.inbox-selection {
  display: flex;
  justify-content: space-between;
  padding: var(--space-2) var(--space-4);
  border-bottom: 1px solid var(--color-divider);
}

.inbox-selection label {
  display: flex;
  align-items: center;
  gap: var(--space-4);
  font-size: var(--font-size-secondary);
  font-weight: 600;
  cursor: pointer;
}

.inbox-selection ~ .inbox-entry {
  --checkbox-column-width: 52px;

  position: relative;
  padding-left: var(--checkbox-column-width);
}

.inbox-checkbox {
  position: absolute;
  inset: 0 auto 0 0;
  display: grid;
  place-items: center;
  width: var(--checkbox-column-width);
  cursor: pointer;
}
