/** Encrypting or decrypting this many rows blocks Hermes for less than one 16 ms frame. */
export const CIPHER_BATCH_SIZE = 15;

export function splitIntoBatches(elements, batchSize) {
  return Array.from({ length: Math.ceil(elements.length / batchSize) }, (_, index) =>
    elements.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Maps `elements` through `transform`, yielding between batches. */
export async function mapInBatches(elements, transform, batchSize = CIPHER_BATCH_SIZE) {
  const results = [];
  for (const batch of splitIntoBatches(elements, batchSize)) {
    if (results.length > 0) await yieldToEventLoop();
    results.push(...batch.map(transform));
  }
  return results;
}
