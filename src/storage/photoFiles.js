/** @typedef {{recordId: string, photoId: string, variant: "file" | "thumbnail"}} ImageKey */

const NAME_SEPARATOR = ".";

/** The only copy of an unsent photo is absent or corrupt. */
export class PhotoMissingError extends Error {
  constructor(photoId) {
    super(`The file of photo ${photoId} is missing or corrupt.`);
    this.name = "PhotoMissingError";
    this.code = "photo_missing";
  }
}

export function getPhotoDirectory(userId) {
  return `photos/${userId}`;
}

/** The encrypted images of `userId`, each identified by an ImageKey. */
export function createPhotoFiles({ files, cipher, userId }) {
  const directory = getPhotoDirectory(userId);
  const getPath = ({ recordId, photoId, variant }) =>
    `${directory}/${[recordId, photoId, variant].join(NAME_SEPARATOR)}`;

  return {
    /** Resolves with null if the file is absent or fails authentication, as a truncated one does. */
    async readImage(key) {
      const ciphertext = await files.readFile(getPath(key));
      return ciphertext && cipher.decryptBytes(ciphertext);
    },

    writeImage: (key, bytes) => files.writeFile(getPath(key), cipher.encryptBytes(bytes)),
    deleteImage: (key) => files.deleteFile(getPath(key)),

    /** @returns {Promise<ImageKey[]>} */
    async listKeys() {
      const names = await files.listFileNames(directory);
      return names.map((name) => {
        const [recordId, photoId, variant] = name.split(NAME_SEPARATOR);
        return { recordId, photoId, variant };
      });
    },
  };
}
