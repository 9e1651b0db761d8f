/** A lower value uploads first. */
export const PRIORITY = { critical: 0, urgent: 1, normal: 2, low: 3 };

export function getTriagePriority(item) {
  return item.subject.triage === "immediate" ? PRIORITY.urgent : PRIORITY.normal;
}
