import { MARKERS } from "./markers";

const CONTEXT_LENGTH = 60;
const BASE64_GROUP_OFFSETS = [0, 1, 2];

const SEARCH_TERMS = new Set(
  MARKERS.flatMap((marker) => [marker, marker.toUpperCase(), marker.toLowerCase()]).flatMap(getEncodings),
);

/**
 * Returns the text around the markers in `contents`, an array of strings and byte arrays. A marker is
 * found in upper or lower case, as plain text, base64, hex or URL-encoded.
 */
export function findMarkers(contents) {
  return contents.flatMap((content) => {
    const text = Buffer.from(content).toString("latin1");
    return [...new Set([text, decodePercentEscapes(text)])].flatMap(findSearchTerms);
  });
}

function findSearchTerms(text) {
  return [...SEARCH_TERMS]
    .map((term) => text.indexOf(term))
    .filter((index) => index >= 0)
    .map((index) => text.slice(Math.max(index - CONTEXT_LENGTH, 0), index + CONTEXT_LENGTH));
}

function getEncodings(text) {
  const hex = Buffer.from(text).toString("hex");
  const base64Forms = BASE64_GROUP_OFFSETS.flatMap((offset) =>
    ["base64", "base64url"].map((encoding) => encodeAtOffset(text, { offset, encoding })),
  );
  return [text, hex, hex.toUpperCase(), ...base64Forms];
}

/** Returns the base64 characters that depend only on `text`, when `offset` bytes of its group precede it. */
function encodeAtOffset(text, { offset, encoding }) {
  const bytes = Buffer.from(" ".repeat(offset) + text);
  return bytes.toString(encoding).slice(Math.ceil((offset * 4) / 3), Math.floor((bytes.length * 4) / 3));
}

// decodeURIComponent rejects binary content.
function decodePercentEscapes(text) {
  return text.replace(/%([0-9a-f]{2})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
}
