.audit-filters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(13rem, 1fr));
  gap: var(--space-3);
  font-size: var(--font-size-secondary);
}

.audit-filters .field input {
  padding-inline: var(--space-2);
}

/* Aligns the buttons with the inputs, below their labels. */
.audit-filters .toolbar {
  align-self: start;
  margin-top: calc(1lh + var(--space-1));
}

.audit-filters .button {
  flex: 1;
}

.audit-time {
  white-space: nowrap;
}

.audit-user {
  min-width: 10.5rem;
}

.audit-action {
  min-width: 9rem;
}

.audit-records {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  min-width: 11rem;
  gap: var(--space-1) var(--space-2);
}

.audit-records .button {
  overflow-wrap: anywhere;
}

.audit-record-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6.25rem, 1fr));
  gap: var(--space-2);
}

@media (width < 64rem) {
  /* A line break replaces the separator between the username and the organisation. */
  .audit-separator {
    display: block;
    height: 0;
    visibility: hidden;
  }

  .audit-records {
    width: 11rem;
  }

  .audit-action .badge {
    white-space: normal;
  }
}
