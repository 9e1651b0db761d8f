/** Encrypting or decrypting this many rows blocks Hermes for about 20 ms. */
export const CIPHER_BATCH_SIZE = 25;

export function splitIntoBatches(elements, batchSize) {
  return Array.from({ length: Math.ceil(elements.length / batchSize) }, (_, index) =>
    elements.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Maps `elements` through a `transform` that uses the cipher, yielding between batches. */
export async function mapInBatches(elements, transform) {
  const results = [];
  for (const batch of splitIntoBatches(elements, CIPHER_BATCH_SIZE)) {
    if (results.length > 0) await yieldToEventLoop();
    results.push(...batch.map(transform));
  }
  return results;
}
