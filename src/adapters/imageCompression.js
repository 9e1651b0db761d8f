import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { deleteEntry } from "./files";

// `saveAsync` can only encode to a plaintext file, in this subdirectory of the cache.
const OUTPUT_DIRECTORY_NAME = "ImageManipulator";

const imageCompression = {
  /**
   * Resolves with one JPEG `{bytes, width, height}` for each `{size, quality}` of `encodings`, and
   * releases `picture`.
   */
  async compressPicture(picture, encodings) {
    try {
      const images = [];
      for (const encoding of encodings) images.push(await encodeJpeg(picture, encoding));
      return images;
    } finally {
      await imageCompression.deleteTemporaryFiles();
      picture.release();
    }
  },

  deleteTemporaryFiles: async () => deleteEntry(new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME)),
};

async function encodeJpeg(picture, { size, quality }) {
  // Setting only the width preserves the aspect ratio.
  const context = ImageManipulator.manipulate(picture).resize({ width: size.width });
  let image;
  try {
    image = await context.renderAsync();
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { bytes: await new File(uri).bytes(), width, height };
  } finally {
    image?.release();
    context.release();
  }
}

export default imageCompression;
