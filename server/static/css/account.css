/* Parts of the sign-in, password and authenticator pages. */

.account-hint {
  color: var(--color-text-muted);
  font-size: var(--font-size-secondary);
}

.account-link {
  display: grid;
  place-items: center;
  min-height: 48px;
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  color: var(--color-primary);
  font: 600 var(--font-size-body) var(--font-family);
  text-decoration: none;
  cursor: pointer;
}

.account-link:is(:hover, :active) {
  background: var(--color-primary-container);
}

.account-notice {
  padding: var(--space-3) var(--space-4);
  border-radius: var(--radius-control);
  background: var(--color-primary-container);
}

.account-section {
  padding-top: var(--space-4);
  border-top: 1px solid var(--color-divider);
}

.account-section h2 {
  font-size: var(--font-size-title);
}

.field .code-input {
  font-size: var(--font-size-headline);
  font-weight: 600;
  letter-spacing: 0.2em;
  text-align: center;
}

/* Scanners need dark modules on white in both themes. */
.totp-qr-code svg {
  display: block;
  width: 184px;
  height: 184px;
  margin: auto;
  border-radius: var(--radius-control);
  background: #ffffff;
}

.totp-secret,
.recovery-codes {
  display: grid;
  padding: var(--space-3) var(--space-4);
  border-radius: var(--radius-control);
  background: var(--color-background);
  font:
    600 var(--font-size-title) / 1.6 ui-monospace,
    monospace;
  text-align: center;
  user-select: all;
}

.totp-secret {
  margin-top: var(--space-1);
  text-wrap: balance;
}

.recovery-codes {
  grid-template-columns: 1fr 1fr;
  gap: var(--space-2);
  list-style: none;
}

.field-password input {
  padding-right: var(--target-size);
}

.password-toggle {
  z-index: 1;
  display: grid;
  grid-area: 2 / 1;
  place-items: center;
  justify-self: end;
  width: var(--target-size);
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  color: var(--color-primary);
  cursor: pointer;
}

.password-toggle:active {
  background: var(--color-primary-container);
}

.password-toggle .icon {
  mask-image: url("../icons/eye.svg");
}

.password-toggle[aria-pressed="true"] .icon {
  mask-image: url("../icons/eye-off.svg");
}

.alert {
  display: flex;
  gap: var(--space-3);
  padding: var(--space-3);
  border-radius: var(--radius-control);
  background: var(--color-error-container);
  color: var(--color-error);
  font-size: var(--font-size-secondary);
}

.icon-alert {
  mask-image: url("../icons/alert-circle.svg");
}
