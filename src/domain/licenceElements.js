const HEADER_PATTERN = /(?:ANSI|AAMVA) ?(\d{6})/;
// Any control character can separate elements: some issuers and scanners replace LF with CR.
const SEPARATOR_PATTERN = /[\u0000-\u001f\u007f-\u009f]+/;
// The first element follows the repeated subfile type, or the last designator if that type is omitted.
const FIRST_ELEMENT_PATTERN = /(?:DL|ID|EN|\d)(D[A-D][A-Z].*)/;
// A subfile type precedes the identifier when a jurisdiction's own subfile comes first.
const ELEMENT_PATTERN = /^(?:DL|ID|EN)?(D[A-D][A-Z])(.*)/;
const ABSENT_VALUE_PATTERN = /^(?:none|unavl|unavail)?$/i;

/**
 * Splits an AAMVA payload into its elements, by 3-letter identifier, omitting absent values.
 * The header's offsets and lengths are ignored, because issued cards often have wrong ones.
 *
 * @returns {{issuerNumber: string, elements: Record<string, string>} | null} Null without an AAMVA header.
 */
export function readLicenceElements(payload) {
  const header = HEADER_PATTERN.exec(payload);
  if (!header) return null;

  const elements = {};
  for (const token of splitElementTokens(payload.slice(header.index))) {
    const [, identifier, text = ""] = ELEMENT_PATTERN.exec(token) ?? [];
    const value = trimValue(text);
    if (!isAbsentValue(value)) elements[identifier] ??= value;
  }
  return { issuerNumber: header[1], elements };
}

export function isAbsentValue(value) {
  return ABSENT_VALUE_PATTERN.test(value);
}

/** Returns the tokens from the first element on. A binary designator splits the header into several tokens. */
function splitElementTokens(text) {
  const tokens = text.split(SEPARATOR_PATTERN).map((token) => token.trim());
  for (const [index, token] of tokens.entries()) {
    const firstElement = ELEMENT_PATTERN.test(token) ? token : FIRST_ELEMENT_PATTERN.exec(token)?.[1];
    if (firstElement) return [firstElement, ...tokens.slice(index + 1)];
  }
  return [];
}

/** Removes padding and trailing commas. */
function trimValue(text) {
  return /^.*[^\s,]/.exec(text)?.[0].trim() ?? "";
}
