.action-outcome {
  position: fixed;
  z-index: 2;
  inset: var(--space-2) var(--space-4) auto;
  width: fit-content;
  margin-inline: auto;
}

.action-outcome .notice {
  border: 1px solid currentcolor;
  box-shadow: var(--shadow-overlay);
  font-size: var(--font-size-body);
  font-weight: 600;
}

.dialog-actions {
  display: flex;
  justify-content: end;
  gap: var(--space-3);
}
