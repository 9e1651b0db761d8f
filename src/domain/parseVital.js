/** Returns null for blank `text`, and NaN, which fails validation, if it is not a whole number. */
export function parseVital(text) {
  const digits = text.trim();
  if (digits === "") return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
