.inbox-alert {
  position: sticky;
  bottom: var(--space-4);
}

.inbox-alert .notice {
  --icon-size: 32px;

  margin-top: var(--space-4);
  padding: var(--space-4);
  background: var(--color-primary);
  box-shadow: var(--shadow-overlay);
  color: var(--color-on-primary);
  font-size: var(--font-size-headline);
  font-weight: 700;
}

.inbox-alert a {
  outline-color: currentcolor;
  color: inherit;
}

.inbox-alert .button {
  outline-color: var(--color-on-primary);
  background: var(--color-on-primary);
  color: var(--color-primary);
}

dialog:has(.inbox-details) {
  width: min(100% - var(--space-8), 54rem);
}

#action-dialog .inbox-details {
  grid-template-columns: minmax(0, 1fr);
}

.capacity-fields {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: var(--space-3);
}
