.skip-link {
  position: absolute;
  z-index: 1;
  padding: var(--space-4);
  background: var(--color-surface);
}

.skip-link:not(:focus) {
  translate: 0 -100%;
}

.site-header {
  display: flex;
  gap: 0 var(--space-4);
  padding-inline: var(--page-margin);
  background: var(--color-header);
  color: var(--color-on-header);
}

.site-header :is(.site-name, .site-navigation a, .user-menu-button) {
  display: flex;
  align-items: center;
  gap: var(--space-2);
  min-height: 60px;
  outline-color: currentcolor;
  outline-offset: -4px;
  color: inherit;
  text-decoration: none;
  white-space: nowrap;
}

.site-name {
  --icon-size: 28px;

  font-size: 1.25rem;
  font-weight: 700;
}

.site-navigation {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
}

.site-navigation a {
  padding-inline: var(--space-3);
}

.site-navigation a[aria-current] {
  box-shadow: inset 0 -3px currentcolor;
  font-weight: 700;
}

.user-menu-button {
  padding-inline: var(--space-2) 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

.user-menu-button span {
  max-width: 20vw;
  overflow: hidden;
  text-overflow: ellipsis;
}

.site-navigation a:hover,
.user-menu-button:hover {
  background: rgb(0 0 0 / 15%);
}

.user-menu {
  inset: 56px var(--page-margin) auto auto;
  width: 17rem;
  padding: var(--space-2);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-overlay);
  color: var(--color-text);
}

.user-menu p {
  margin-bottom: var(--space-2);
  padding: var(--space-2) var(--space-3) var(--space-3);
  border-bottom: 1px solid var(--color-divider);
}

.user-menu :is(a, button) {
  display: flex;
  align-items: center;
  gap: var(--space-3);
  width: 100%;
  padding: var(--space-3);
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}

.user-menu :is(a, button):hover {
  background: var(--color-primary-container);
}

@media (max-width: 700px) {
  .site-header {
    flex-wrap: wrap;
    justify-content: space-between;
  }

  .site-navigation {
    flex-basis: 100%;
    order: 1;
  }

  .user-menu-button span {
    max-width: calc(100vw - 15rem);
  }
}

@media print {
  .site-header,
  .skip-link {
    display: none;
  }
}
