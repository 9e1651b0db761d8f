import { Directory, File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

import imageCompression from "./imageCompression";

jest.mock("expo-file-system", () => ({ Directory: jest.fn(), File: jest.fn(), Paths: { cache: "cache" } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const size = { width: 2048, height: 1536 };
const encodings = [{ size, quality: 0.75 }];
const bytes = Uint8Array.of(1, 2);

function mockManipulator() {
  const image = { saveAsync: jest.fn(async () => ({ uri: "file:///a.jpg", ...size })), release: jest.fn() };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
  const outputDirectory = { exists: true, delete: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  File.mockImplementation(() => ({ bytes: async () => bytes }));
  Directory.mockImplementation(() => outputDirectory);
  return { picture: { release: jest.fn() }, context, image, outputDirectory };
}

test("returns the resized JPEG's bytes", async () => {
  const { picture, context, image } = mockManipulator();

  expect(await imageCompression.compressPicture(picture, encodings)).toEqual([{ bytes, ...size }]);

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(picture);
  expect(context.resize).toHaveBeenCalledWith({ width: 2048 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.75 });
});

test("deletes the plaintext file", async () => {
  const { picture, outputDirectory } = mockManipulator();

  await imageCompression.compressPicture(picture, encodings);

  expect(Directory).toHaveBeenLastCalledWith("cache", "ImageManipulator");
  expect(outputDirectory.delete).toHaveBeenCalled();
});

test("deletes a partial file and releases the native images when encoding fails", async () => {
  const { picture, context, image, outputDirectory } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error("ENOSPC"));

  await expect(imageCompression.compressPicture(picture, encodings)).rejects.toThrow("ENOSPC");

  expect(outputDirectory.delete).toHaveBeenCalled();
  [picture, context, image].forEach(({ release }) => expect(release).toHaveBeenCalled());
});
