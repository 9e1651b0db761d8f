.administration {
  display: grid;
  grid-template-columns: 14rem minmax(0, 1fr);
  align-items: start;
  gap: var(--space-4);
}

.section-navigation {
  display: flex;
  flex-direction: column;
  gap: var(--space-1);
  padding: var(--space-2);
}

.section-navigation a {
  padding: var(--space-3);
  border-radius: var(--radius-control);
  color: inherit;
  text-decoration: none;
}

.section-navigation a:hover {
  background: var(--color-background);
}

.section-navigation a[aria-current] {
  background: var(--color-primary-container);
  color: var(--color-on-primary-container);
  font-weight: 700;
}

.administration [type="search"] {
  flex: auto;
  width: 10rem;
  max-width: 20rem;
}

.section-form {
  max-width: 54rem;
}

.section-form h3 {
  padding-top: var(--space-4);
  border-top: 1px solid var(--color-divider);
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 16rem), 1fr));
  gap: var(--space-4);
}

.field-help {
  font-size: var(--font-size-secondary);
}

.field-help code {
  display: inline-block;
  color: var(--color-text);
  user-select: all;
}

@media (max-width: 1100px) {
  .administration {
    grid-template-columns: minmax(0, 1fr);
  }

  .section-navigation {
    flex-flow: row wrap;
  }
}

@media (width < 56rem) {
  .administration td.field-email {
    max-width: 11.5rem;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
