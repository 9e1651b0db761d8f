.search-form .field {
  grid-template-columns: minmax(0, 36rem) max-content;
  column-gap: var(--space-3);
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
