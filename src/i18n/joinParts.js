/** Joins the parts of an information line, and skips the empty ones. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(" · ");
}

/** Joins the parts of a screen reader label, and skips the empty ones. */
export function joinSpokenParts(...parts) {
  return parts.filter(Boolean).join(", ");
}
