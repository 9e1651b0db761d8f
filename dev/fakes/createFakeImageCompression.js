/** Returns `text` between the start and end markers of a JPEG. */
export function buildJpegBytes(text) {
  return Uint8Array.from([0xff, 0xd8, ...Buffer.from(text), 0xff, 0xd9]);
}

export function createFakeImageCompression() {
  return {
    compressPicture: async (_picture, encodings) =>
      encodings.map(({ size }) => ({ ...size, bytes: buildJpegBytes(`${size.width}x${size.height}`) })),
    deleteTemporaryFiles: async () => {},
  };
}
