/** Encrypting or decrypting this many rows blocks Hermes on a slow processor for about one 16 ms frame. */
export const CIPHER_BATCH_SIZE = 8;

export function splitIntoBatches(elements, batchSize) {
  return Array.from({ length: Math.ceil(elements.length / batchSize) }, (_, index) =>
    elements.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Maps `elements` through `transform`, yielding before each batch if there are several. */
export async function mapInBatches(elements, transform, batchSize = CIPHER_BATCH_SIZE) {
  const results = [];
  for (const batch of splitIntoBatches(elements, batchSize)) {
    if (elements.length > batchSize) await yieldToEventLoop();
    results.push(...batch.map(transform));
  }
  return results;
}
