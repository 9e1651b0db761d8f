// The server enforces the same limits and rejects a request that exceeds one.
export const MAX_TEXT_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_TAG_LENGTH = 64;
export const MAX_BATCH_SIZE = 100;
