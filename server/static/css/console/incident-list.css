.incident-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 22rem), 1fr));
  gap: var(--space-4);
}

.incident-card {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-3);
  color: inherit;
  font-size: var(--font-size-secondary);
  text-decoration: none;
}

.incident-card:hover {
  border-color: var(--color-primary);
}

.incident-card :is(h3, .icon) {
  color: var(--color-primary);
  font-size: var(--font-size-title);
}
