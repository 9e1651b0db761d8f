export function createFakeFiles() {
  const bytesByPath = new Map();
  const getPaths = (directoryPath) =>
    [...bytesByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  return {
    readFile: async (path) => bytesByPath.get(path) ?? null,
    writeFile: async (path, bytes) => void bytesByPath.set(path, bytes),
    listFileNames: async (directoryPath) =>
      getPaths(directoryPath).map((path) => path.slice(directoryPath.length + 1)),
    deleteFile: async (path) => void bytesByPath.delete(path),
    deleteDirectory: async (directoryPath) =>
      getPaths(directoryPath).forEach((path) => bytesByPath.delete(path)),

    getAllPaths: () => [...bytesByPath.keys()],
  };
}
