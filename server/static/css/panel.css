/* Layout of the sign-in and error pages: the full screen on a phone, a centred card on a larger display. */

body {
  display: grid;
  min-height: 100dvh;
}

.panel {
  display: flex;
  flex-direction: column;
  background: var(--color-surface);
}

/* The header takes the spare height, which keeps the controls within thumb reach. */
.panel-header {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  padding: var(--space-6) var(--space-4);
  background: var(--color-header);
  color: var(--color-on-header);
  text-align: center;
}

.panel-logo {
  --icon-size: 48px;

  display: flex;
  margin-bottom: var(--space-2);
  padding: var(--space-4);
  border-radius: 28%;
  background: var(--color-on-header);
  color: var(--color-header);
}

.icon-logo {
  mask-image: url("../icons/tag-heart.svg");
}

.panel-product-name {
  font-size: 2rem;
  font-weight: 700;
}

.panel-content {
  padding: var(--space-6) var(--space-4) var(--space-8);
}

/* A one-line header, for pages whose content needs the height. */
.panel-compact .panel-header {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-3);
  padding: var(--space-3) var(--space-4);
}

.panel-compact .panel-logo {
  --icon-size: 24px;

  margin: 0;
  padding: var(--space-2);
}

.panel-compact .panel-product-name {
  font-size: var(--font-size-headline);
}

.panel-compact .panel-tagline {
  display: none;
}

/* Leaves room for the form when the keyboard is open. */
@media (max-height: 560px) {
  .panel-header {
    padding: var(--space-1);
  }

  .panel-header > :not(.panel-product-name) {
    display: none;
  }
}

@media (min-width: 600px) {
  body {
    place-items: center;
    padding: var(--space-6);
  }

  .panel {
    width: min(100%, 27rem);
    overflow: hidden;
    border: 1px solid var(--color-divider);
    border-radius: var(--radius-card);
  }

  .panel-content {
    padding: var(--space-8);
  }
}
