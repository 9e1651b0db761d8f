:root {
  --page-margin: var(--space-6);
  --target-size: 44px;
}

[hidden] {
  display: none !important;
}

h1 {
  font-size: 1.75rem;
}

h2 {
  font-size: var(--font-size-title);
}

h3 {
  font-size: var(--font-size-body);
}

a {
  color: var(--color-primary);
}

.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-4);
  max-width: 120rem;
  margin-inline: auto;
  padding: var(--page-margin);
}

.page-header,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-2) var(--space-3);
}

/* With a fixed basis, a long title wraps instead of pushing its controls onto the next line. */
.page-header > :first-child {
  flex: 1 1 20rem;
  max-width: max-content;
  margin-right: auto;
}

.toolbar > :is(h2, h3):first-child {
  flex: 1 1 8rem;
}

.card {
  min-width: 0;
  padding: var(--space-4);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.empty-state {
  --icon-size: 48px;

  display: grid;
  justify-items: center;
  gap: var(--space-2);
  padding: var(--space-8) var(--space-4);
  color: var(--color-text-muted);
  text-align: center;
}

.empty-state :is(h1, h2, h3, strong) {
  color: var(--color-text);
}

dialog {
  width: min(100% - var(--space-8), 32rem);
  margin: auto;
  padding: var(--space-6);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-overlay);
  color: inherit;
}

dialog::backdrop {
  background: var(--color-backdrop);
}

/* data-locked conceals content that was rendered before the session became idle. */
body:not([data-idle]) .idle-notice,
body[data-idle] [data-hide-when-idle],
body[data-locked] .page > :not(.idle-notice, .page-header:has(.live-status)) {
  display: none;
}

@media (width < 64rem) {
  :root {
    --page-margin: var(--space-4);
  }
}
