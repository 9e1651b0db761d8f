.badge {
  --icon-size: 16px;

  display: inline-flex;
  align-items: center;
  gap: var(--space-1);
  padding: 2px var(--space-2);
  border: 1px solid transparent;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}

.notice {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  padding: var(--space-3);
  border-radius: var(--radius-control);
  font-size: var(--font-size-secondary);
}

.notice a:not(.button) {
  color: inherit;
}

.notice > .button {
  flex: none;
  margin-left: auto;
}

.badge-info,
.notice-info {
  background: var(--color-primary-container);
  color: var(--color-on-primary-container);
}

.badge-neutral,
.notice-neutral {
  background: var(--color-neutral-container);
  color: var(--color-neutral);
}

.badge-success,
.notice-success {
  background: var(--color-success-container);
  color: var(--color-success);
}

.badge-warning,
.notice-warning {
  background: var(--color-warning-container);
  color: var(--color-warning);
}

.badge-error,
.notice-error {
  background: var(--color-error-container);
  color: var(--color-error);
}

/* The fills match paper tags in both themes. */
.triage-immediate {
  --triage-fill: #c92a2a;
  --triage-text: #ffffff;
  --triage-border: transparent;
}

.triage-delayed {
  --triage-fill: #fcc419;
  --triage-text: #212529;
  --triage-border: transparent;
}

.triage-minor {
  --triage-fill: #237a36;
  --triage-text: #ffffff;
  --triage-border: transparent;
}

.triage-expectant {
  --triage-fill: #687078;
  --triage-text: #ffffff;
  --triage-border: transparent;
}

.triage-deceased {
  --triage-fill: #111418;
  --triage-text: #ffffff;
  --triage-border: light-dark(transparent, var(--color-outline));
}

.triage-none {
  --triage-fill: var(--color-surface);
  --triage-text: var(--color-text-muted);
  --triage-border: var(--color-outline);
}

.badge-triage {
  border-color: var(--triage-border);
  background: var(--triage-fill);
  color: var(--triage-text);
}

.live-status::before {
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: currentcolor;
  content: "";
}

.request-error {
  inset: auto var(--space-4) var(--space-6);
  margin-inline: auto;
  border: 1px solid currentcolor;
  box-shadow: var(--shadow-overlay);
}

.request-error:not(:popover-open) {
  display: none;
}

.capacity-figures span {
  white-space: nowrap;
}

.capacity-warning {
  margin-block: var(--space-1);
  white-space: normal;
}
