.board-sidebar {
  display: grid;
  gap: var(--space-4);
  font-size: var(--font-size-secondary);
}

.attention {
  display: grid;
  gap: var(--space-2);
}

.attention .toolbar {
  justify-content: space-between;
}

.attention > a {
  align-items: start;
  text-decoration: none;
}

.attention a strong {
  display: block;
}

.attention a[href]:hover strong {
  text-decoration: underline;
}

.facility-load p span {
  white-space: nowrap;
}

.facility-bar {
  display: block;
  width: 100%;
  height: 14px;
  margin-block: var(--space-2);
  overflow: visible;
}

.facility-bar rect {
  fill: var(--triage-fill);
  stroke: var(--triage-border);
}

.totals {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: var(--space-1);
  margin-top: var(--space-2);
}

.totals dt.muted {
  padding-left: var(--space-4);
}

.totals dd {
  text-align: right;
}

.totals dd:not(.muted) {
  font-weight: 700;
}

/* In one column, "Needs attention" comes before the table and the other cards after it. */
@media (max-width: 1100px) {
  .board-sidebar {
    display: contents;
  }

  .attention {
    order: -1;
  }
}

.arrival-report {
  align-items: start;
}

.arrival-report > div {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-2);
}

.arrival-report p {
  width: 100%;
}
