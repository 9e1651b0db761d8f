// A 12-lead ECG sheet is 280 mm wide, so 2,048 pixels resolve its 1 mm grid with 7 pixels a square.
const FULL_IMAGE = { maxEdgeLength: 2048, quality: 0.75 };
const THUMBNAIL = { maxEdgeLength: 320, quality: 0.7 };

/** Returns the `{size, quality}` of the full image and of the thumbnail. Neither enlarges the picture. */
export function getPhotoEncodings({ width, height }) {
  return [FULL_IMAGE, THUMBNAIL].map(({ maxEdgeLength, quality }) => {
    const scale = Math.min(1, maxEdgeLength / Math.max(width, height));
    return { size: { width: Math.round(width * scale), height: Math.round(height * scale) }, quality };
  });
}
