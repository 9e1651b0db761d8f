import { getPhotoEncodings } from "./photos";

test.each([
  [4000, 3000, ["2048x1536", "320x240"]],
  [3000, 4000, ["1536x2048", "240x320"]],
  [640, 480, ["640x480", "320x240"]],
])("encodes a picture of %i by %i pixels as %j", (width, height, expectedSizes) => {
  const encodings = getPhotoEncodings({ width, height });

  expect(encodings.map(({ size }) => `${size.width}x${size.height}`)).toEqual(expectedSizes);
});
