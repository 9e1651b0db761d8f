/** The database holds encrypted rows, but the key store has no key for them. */
export class DataKeyLostError extends Error {
  constructor({ unsentCount }) {
    super(`The data key is missing for a database with ${unsentCount} outbox items.`);
    this.name = "DataKeyLostError";
    this.unsentCount = unsentCount;
  }
}
