.search-form .field {
  grid-template-columns: minmax(0, 36rem) max-content;
  column-gap: var(--space-3);
}

.search-form label {
  white-space: nowrap;
}

.search-form .button {
  grid-area: 2 / 2;
}

.search-form .errorlist {
  grid-row: 3;
}

.search-location {
  --icon-size: 20px;

  display: flex;
  align-items: center;
  gap: var(--space-2);
}

.search-location .icon {
  color: var(--color-primary);
}

/* On a phone, each match is a block, so that the name and the location are visible together. */
@media screen and (max-width: 700px) {
  .table-scroll .search-results {
    min-width: 0;
  }

  /* Screen readers still use the column headers. */
  .search-results thead {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }

  .search-results tbody tr {
    display: flex;
    flex-wrap: wrap;
    gap: var(--space-2) var(--space-4);
    height: auto;
    padding-block: var(--space-3);
  }

  .search-results td {
    flex-basis: 100%;
    max-width: none;
    padding: 0;
    overflow-wrap: anywhere;
  }

  .search-results td:first-child {
    font-size: var(--font-size-body);
  }

  .search-results td[data-label] {
    flex-basis: auto;
  }

  .search-results td[data-label]::before {
    content: attr(data-label);
    display: block;
    color: var(--color-text-muted);
  }
}
