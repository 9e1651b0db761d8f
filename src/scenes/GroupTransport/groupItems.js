/** Returns `[key, items]` pairs, in the order of each key's first item. */
export function groupItems(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, []);
    itemsByKey.get(key).push(item);
  }
  return [...itemsByKey];
}
