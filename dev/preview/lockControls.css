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
