import { findMarkers } from "./findMarkers";
import { MARKERS } from "./markers";

const encodeText = (text, encoding) => Buffer.from(text).toString(encoding);

test.each([
  ["plain text", (marker) => `{"name":"${marker}"}`],
  ["upper case", (marker) => marker.toUpperCase()],
  ["binary content", (marker) => Uint8Array.from([0, 255, ...Buffer.from(marker), 128])],
  ["base64", (marker) => encodeText(`${marker}"}`, "base64")],
  ["base64 after 1 byte", (marker) => encodeText(`"${marker}"`, "base64")],
  ["base64url after 2 bytes", (marker) => encodeText(`["${marker}"]`, "base64url")],
  ["hex", (marker) => encodeText(marker, "hex")],
  ["URL encoding", (marker) => `?query=${encodeText(marker, "hex").replace(/../g, "%$&")}`],
])("finds every marker in %s", (_description, encodeMarker) => {
  const missedMarkers = MARKERS.filter((marker) => findMarkers([encodeMarker(marker)]).length === 0);

  expect(missedMarkers).toEqual([]);
});
