/** Joins the parts of an information line, and skips the empty ones. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(" · ");
}
