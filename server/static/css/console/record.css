.back-link {
  display: inline-flex;
  align-items: center;
  font-weight: 600;
  text-decoration: none;
}

.record-columns {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  align-items: start;
  gap: var(--space-4);
}

.record-columns dt {
  color: var(--color-text-muted);
  font-size: var(--font-size-secondary);
}

.record-fields,
.record-vitals,
.record-assessments,
.record-photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, var(--column-width)), 1fr));
  gap: var(--space-3);
}

.record-fields {
  --column-width: 14rem;
}

.record-field-wide {
  grid-column: 1 / -1;
}

.record-vitals {
  gap: var(--space-2);
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
}

.record-vitals div {
  padding: var(--space-3);
  border-radius: var(--radius-control);
  background: var(--color-background);
}

.record-vitals dd {
  font-size: 1.25rem;
  font-weight: 700;
}

.record-vitals small {
  display: inline-block;
  color: var(--color-text-muted);
  font-size: 0.75rem;
  font-weight: 400;
}

.record-assessments {
  --column-width: 18rem;
}

.assessment-card {
  display: grid;
  align-content: start;
  gap: var(--space-1);
  font-size: var(--font-size-secondary);
}

.assessment-card .toolbar {
  justify-content: space-between;
}

.record-photos {
  --column-width: 10rem;
}

.record-photos figcaption {
  font-size: var(--font-size-secondary);
}

.record-photos figure > button {
  width: 100%;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-control);
  cursor: zoom-in;
}

.record-photos button img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
}

.photo-viewer {
  max-width: 94vw;
  margin: auto;
  color: inherit;
}

.photo-viewer::backdrop {
  background: var(--color-backdrop);
}

.photo-viewer img {
  display: block;
  max-width: 100%;
  height: auto;
  max-height: 80dvh;
  margin: var(--space-3) auto 0;
  object-fit: contain;
}

.record-history {
  padding: 0 0 0 var(--space-4);
  font-size: var(--font-size-secondary);
  list-style: none;
}

.record-history li {
  position: relative;
  padding: var(--space-1) 0 var(--space-4) 28px;
  border-left: 2px solid var(--color-divider);
}

.record-history li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}

.history-action {
  float: right;
  margin-left: var(--space-2);
}

.history-voided {
  color: var(--color-text-muted);
  text-decoration: line-through;
}

.history-marker {
  --icon-size: 18px;

  position: absolute;
  top: 0;
  left: -17px;
  display: flex;
  padding: 7px;
  border-radius: 50%;
}

@media (max-width: 900px) {
  .record-columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
