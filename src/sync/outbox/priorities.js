/** A lower value uploads first. */
export const PRIORITY = { urgent: 0, normal: 1, low: 2 };

export function getTriagePriority(item) {
  return item.subject.triage === "immediate" ? PRIORITY.urgent : PRIORITY.normal;
}
