/** Returns the number in `text`, or null unless it is a whole number from 0 to `maximum`. */
export function parseWholeNumber(text, maximum) {
  const digits = text.trim();
  return /^\d+$/.test(digits) && Number(digits) <= maximum ? Number(digits) : null;
}
