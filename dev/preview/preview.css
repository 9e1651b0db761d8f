/* Otherwise the closed drawer widens the page, which scrollIntoView then shifts sideways. */
#root {
  overflow: clip;
}

.preview {
  --primary: #1864ab;
  --background: #dde4ec;
  --surface: #ffffff;
  --text: #17324f;
  --muted-text: #4c6580;
  --outline: #7a8da1;
  --bezel: #111a24;

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 4vw;
  overflow: auto;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.5 var(--regular-font),
    sans-serif;
}

@media (prefers-color-scheme: dark) {
  .preview {
    --primary: #74c0fc;
    --background: #080c11;
    --surface: #1a222c;
    --text: #eef3f8;
    --muted-text: #a3b4c6;
    --bezel: #2e3a47;
  }
}

.preview-phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid var(--bezel);
  border-radius: 36px;
  background: var(--bezel);
  box-shadow: 0 24px 60px rgb(11 34 57 / 30%);
}

.preview-panel {
  display: grid;
  gap: 16px;
  width: 300px;
}

.preview-panel h1 {
  margin: 0 0 4px;
  font:
    24px var(--bold-font),
    sans-serif;
}

.preview-panel :is(p, small, th) {
  margin: 0;
  color: var(--muted-text);
  font-weight: 400;
  text-align: left;
}

.preview-panel :is(strong, caption) {
  font:
    16px var(--bold-font),
    sans-serif;
  text-align: left;
}

.preview-panel section {
  padding: 16px;
  border-radius: 14px;
  background: var(--surface);
}

.preview-panel table {
  width: 100%;
  border-spacing: 0 4px;
}

.preview-panel td {
  user-select: all;
}

.preview-switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  cursor: pointer;
}

.preview-switch span {
  display: grid;
}

.preview-switch input {
  flex: none;
  width: 48px;
  height: 28px;
  margin: 0;
  border-radius: 14px;
  appearance: none;
  background: radial-gradient(circle, var(--surface) 10px, transparent 11px) left / 28px no-repeat
    var(--outline);
  cursor: inherit;
  transition: background 150ms;
}

.preview-switch input:checked {
  background-color: var(--primary);
  background-position: right;
}

.preview-switch select {
  padding: 8px;
  border-radius: 8px;
  font: inherit;
}

.preview-lock-button {
  width: 100%;
  min-height: 40px;
  margin-top: 12px;
  border: 2px solid currentcolor;
  border-radius: 12px;
  background: none;
  color: var(--primary);
  font:
    14px var(--bold-font),
    sans-serif;
  cursor: pointer;
}

.preview-barcode {
  width: 112px;
  height: min(60%, 72px);
  background: repeating-linear-gradient(
    to right,
    #eef3f8 0 4px,
    transparent 4px 7px,
    #eef3f8 7px 9px,
    transparent 9px 14px,
    #eef3f8 14px 22px,
    transparent 22px 25px,
    #eef3f8 25px 27px,
    transparent 27px 30px
  );
}

/* A window that is narrowed after loading; the limit is MIN_FRAMED_WINDOW_WIDTH of the entry point. */
@media (width < 720px) {
  .preview-phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .preview-panel {
    display: none;
  }
}
