.inbox-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 22rem;
  align-items: start;
  gap: var(--space-4);
}

.inbox-patients {
  container-type: inline-size;
  padding: 0;
}

.inbox-patients .pagination {
  margin: 0;
  padding: var(--space-3) var(--space-4);
}

.inbox-tabs {
  display: flex;
  padding-inline: var(--space-4);
  border-bottom: 1px solid var(--color-divider);
}

.inbox-tabs button {
  padding: var(--space-4) var(--space-4) var(--space-3);
  border: 0;
  border-bottom: 3px solid transparent;
  background: none;
  color: var(--color-text-muted);
  font: 600 var(--font-size-body) var(--font-family);
}

.inbox-tabs button:enabled {
  cursor: pointer;
}

.inbox-tabs button[aria-pressed="true"] {
  border-color: currentcolor;
  color: var(--color-primary);
}

.inbox-entry {
  display: grid;
  grid-template-columns: 6rem minmax(0, 1fr) auto auto;
  align-items: center;
  gap: var(--space-2) var(--space-4);
  padding: var(--space-3) var(--space-4);
  font-size: var(--font-size-secondary);
}

.inbox-entry:not(:last-child) {
  border-bottom: 1px solid var(--color-divider);
}

.inbox-entry > .badge-triage {
  justify-content: center;
  min-height: var(--target-size);
  border-radius: var(--radius-control);
}

.inbox-summary h2 {
  font-size: var(--font-size-body);
}

.inbox-badges {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-1) var(--space-2);
  margin-top: var(--space-1);
}

.inbox-badges .badge {
  white-space: normal;
}

.inbox-new {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.inbox-due {
  color: var(--color-text-muted);
  text-align: right;
}

.inbox-due strong {
  display: block;
  color: var(--color-text);
  font-size: var(--font-size-headline);
  line-height: 1.2;
}

.inbox-overdue strong {
  color: var(--color-warning);
  font-size: var(--font-size-title);
}

.inbox-actions {
  display: grid;
  grid-column: 4;
  grid-auto-columns: 5.75rem;
  grid-auto-flow: column;
  gap: var(--space-2);
}

/* Each action of an incoming patient keeps its column, so confirming never moves Divert under the pointer. */
.inbox-due + .inbox-actions {
  grid-template-columns: repeat(3, 5.75rem);
}

.inbox-sidebar,
.inbox-sidebar .card {
  display: grid;
  gap: var(--space-3);
}

.inbox-sidebar p {
  font-size: var(--font-size-secondary);
}

.inbox-former {
  display: grid;
  gap: var(--space-1);
}

.inbox-form-link {
  display: flex;
  gap: var(--space-2);
  padding-block: var(--space-1);
}

.inbox-switch {
  display: flex;
  align-items: center;
  justify-self: start;
  gap: var(--space-3);
  min-height: var(--target-size);
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: 600 var(--font-size-body) var(--font-family);
  cursor: pointer;
}

.inbox-switch::before {
  width: 52px;
  height: 30px;
  border-radius: 15px;
  background: radial-gradient(circle, var(--color-surface) 11px, transparent 12px) left / 30px no-repeat
    var(--color-outline);
  transition: background 0.15s;
  content: "";
}

.inbox-switch[aria-checked="true"]::before {
  background-color: var(--color-primary);
  background-position: right;
}

@media (width < 75rem) {
  .inbox-columns {
    grid-template-columns: minmax(0, 1fr);
  }

  .inbox-sidebar {
    display: contents;
  }

  .inbox-sidebar .inbox-diversion {
    order: -1;
    gap: var(--space-1);
  }
}

@container (width < 56rem) {
  .inbox-actions {
    grid-column: 1 / -1;
    justify-content: end;
  }
}

@media (width < 56rem) {
  #inbox-filter,
  #inbox-filter input {
    width: 100%;
  }
}
