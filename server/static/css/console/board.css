.export-button {
  anchor-name: --export-button;
}

.export-menu {
  position-anchor: --export-button;
  top: calc(anchor(bottom) + var(--space-1));
  right: anchor(right);
  position-try-fallbacks: flip-inline;
}

.triage-tiles {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: var(--space-3);
}

.triage-tile {
  display: grid;
  padding: var(--space-3) var(--space-4);
  border: 1px solid var(--triage-border);
  border-radius: var(--radius-card);
  background: var(--triage-fill);
  color: var(--triage-text);
  font: inherit;
  font-size: var(--font-size-secondary);
  text-align: left;
  white-space: nowrap;
}

.triage-tile:enabled:hover {
  filter: brightness(0.95);
  cursor: pointer;
}

.triage-tile[aria-pressed="true"] {
  outline-offset: 6px;
  box-shadow:
    0 0 0 2px var(--color-background),
    0 0 0 5px var(--color-primary);
}

.triage-tile-label {
  display: flex;
  justify-content: space-between;
  font-size: var(--font-size-body);
  font-weight: 700;
}

.triage-tile-count {
  font-size: 2.625rem;
  font-weight: 700;
  line-height: 1.15;
}

.board-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) clamp(19rem, 28%, 27rem);
  align-items: start;
  gap: var(--space-4);
}

.record-filters {
  margin-bottom: var(--space-2);
  font-size: var(--font-size-secondary);
}

.record-filters,
.record-filters .toolbar {
  gap: var(--space-2);
}

.record-filters select {
  max-width: 11rem;
  padding-inline: 10px 26px;
  field-sizing: content;
}

.record-filters select:has(option:checked:not([value=""])) {
  border-color: var(--color-primary);
  background-color: var(--color-primary-container);
}

.record-search {
  --icon-size: 20px;

  display: grid;
  flex: 0 1 13rem;
  align-items: center;
}

.record-search > * {
  grid-area: 1 / 1;
}

.record-search .icon {
  z-index: 1;
  margin-left: var(--space-3);
  color: var(--color-text-muted);
  pointer-events: none;
}

.record-search input {
  width: 100%;
  padding-left: 40px;
}

.filter-summary {
  padding-inline: var(--space-2);
  color: var(--color-text-muted);
  font-size: var(--font-size-secondary);
}

.link-button {
  min-height: var(--target-size);
  padding: 0 var(--space-2);
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  color: var(--color-primary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

.link-button:hover {
  background: var(--color-background);
}

.record-table tbody tr {
  position: relative;
}

.record-table a {
  text-decoration: none;
}

/* Extends the tag's link over its row. */
.record-table a::after {
  position: absolute;
  inset: 0;
  content: "";
}

.duplicate-label {
  display: block;
  color: var(--color-warning);
  font-weight: 600;
}

@media (max-width: 1100px) {
  .triage-tiles {
    grid-template-columns: repeat(3, 1fr);
  }

  .board-columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 540px) {
  .triage-tiles {
    grid-template-columns: repeat(2, 1fr);
  }
}
