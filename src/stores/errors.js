/** Another record of the incident, `recordId`, already has the tag number. */
export class DuplicateTagError extends Error {
  constructor({ recordId }) {
    super(`The tag number belongs to record ${recordId}.`);
    this.name = "DuplicateTagError";
    this.recordId = recordId;
  }
}
