/** Caches the result of `deriveValue` for as long as its argument, an immutable object, is referenced. */
export function memoizeByIdentity(deriveValue) {
  const cache = new WeakMap();
  return (source) => {
    if (!cache.has(source)) {
      cache.set(source, deriveValue(source));
    }
    return cache.get(source);
  };
}
