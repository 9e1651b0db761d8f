import { Directory, File, Paths } from "expo-file-system";

// Every path is relative to the document directory, whose absolute path changes when iOS updates the app.
const getFile = (path) => new File(Paths.document, path);
const getDirectory = (path) => new Directory(Paths.document, path);

const files = {
  /** Resolves with null if the file does not exist. */
  async readFile(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },

  /** Creates the parent directories. A failed write leaves no file. */
  async writeFile(path, bytes) {
    const file = getFile(path);
    try {
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    } catch (error) {
      deleteEntry(file);
      throw error;
    }
  },

  async listFileNames(directoryPath) {
    const directory = getDirectory(directoryPath);
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  deleteFile: async (path) => deleteEntry(getFile(path)),
  deleteDirectory: async (path) => deleteEntry(getDirectory(path)),
};

/** expo-file-system throws when deleting a file or directory that does not exist. */
export function deleteEntry(entry) {
  if (entry.exists) entry.delete();
}

export default files;
