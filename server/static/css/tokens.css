/* Design tokens of every server-rendered page. The values match the app's theme. */

@font-face {
  font-family: "Open Sans";
  font-weight: 400;
  font-display: swap;
  src: url("../fonts/open-sans-latin-400-normal.woff2") format("woff2");
}

@font-face {
  font-family: "Open Sans";
  font-weight: 600;
  font-display: swap;
  src: url("../fonts/open-sans-latin-600-normal.woff2") format("woff2");
}

@font-face {
  font-family: "Open Sans";
  font-weight: 700;
  font-display: swap;
  src: url("../fonts/open-sans-latin-700-normal.woff2") format("woff2");
}

:root {
  color-scheme: light dark;

  --color-primary: #1864ab;
  --color-on-primary: #ffffff;
  --color-primary-container: #d0ebff;
  --color-on-primary-container: #1864ab;
  --color-header: #1864ab;
  --color-on-header: #ffffff;
  --color-background: #f0f4f8;
  --color-surface: #ffffff;
  --color-text: #17324f;
  --color-text-muted: #4c6580;
  --color-divider: #d5dde6;
  --color-outline: #7a8da1;
  --color-error: #a51d1d;
  --color-error-container: #ffe3e3;
  --color-warning: #7a4a00;
  --color-warning-container: #fff3bf;
  --color-success: #1b6029;
  --color-success-container: #d3f9d8;
  --color-neutral: #34506e;
  --color-neutral-container: #e3ebf4;
  --color-backdrop: rgb(11 34 57 / 55%);

  --shadow-overlay: 0 8px 24px rgb(0 0 0 / 25%);

  --font-family: "Open Sans", system-ui, sans-serif;
  --font-size-secondary: 0.875rem;
  --font-size-body: 1rem;
  --font-size-title: 1.125rem;
  --font-size-headline: 1.5rem;

  --space-1: 4px;
  --space-2: 8px;
  --space-3: 12px;
  --space-4: 16px;
  --space-6: 24px;
  --space-8: 32px;

  --radius-control: 12px;
  --radius-card: 14px;
  --radius-button: 16px;

  --target-size: 56px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --color-primary: #74c0fc;
    --color-on-primary: #0b2239;
    --color-primary-container: #1c3f61;
    --color-on-primary-container: #a5d8ff;
    --color-header: #14304d;
    --color-background: #0f151c;
    --color-surface: #1a222c;
    --color-text: #eef3f8;
    --color-text-muted: #a3b4c6;
    --color-divider: #2e3a47;
    --color-error: #ffa8a8;
    --color-error-container: #451c1f;
    --color-warning: #ffe066;
    --color-warning-container: #3a2f0d;
    --color-success: #8ce99a;
    --color-success-container: #16361f;
    --color-neutral: #c9d6e3;
    --color-neutral-container: #2a3644;
    --color-backdrop: rgb(0 0 0 / 70%);
  }
}
