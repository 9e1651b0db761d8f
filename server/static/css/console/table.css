.table-scroll {
  position: relative;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--font-size-secondary);
  overflow-wrap: break-word;
}

.table :where(th, td) {
  max-width: 20rem;
  padding: var(--space-2);
  text-align: left;
}

.table :where(thead th) {
  color: var(--color-text-muted);
  font-weight: 600;
  white-space: nowrap;
}

.table :where(tbody tr) {
  height: var(--target-size);
  border-top: 1px solid var(--color-divider);
}

.table :where(tbody tr:hover) {
  background: var(--color-background);
}

.identifier-column {
  min-width: 5rem;
}

.pagination {
  padding-top: var(--space-3);
  font-size: var(--font-size-secondary);
}

.pagination p {
  margin-right: auto;
}

@media (width < 64rem) {
  .table :where(th, td) {
    padding-inline: 6px;
  }
}

/* On a phone, a table scrolls instead of wrapping after each word. */
@media screen and (max-width: 700px) {
  .table-scroll table {
    min-width: 44rem;
  }
}
