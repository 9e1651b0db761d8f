import { hash } from "node:crypto";

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  /** Returns an integer from 0 to `limit - 1`. */
  const drawInteger = (limit) => hash("sha256", `${seed}/${drawCount++}`, "buffer").readUInt32BE() % limit;
  const pickElement = (elements) => elements[drawInteger(elements.length)];
  const pickWeightedKey = (weights) =>
    pickElement(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key)));

  return { drawInteger, pickElement, pickWeightedKey };
}
