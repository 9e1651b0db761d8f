const STORE_NAME = "files";

/** Returns a file store on IndexedDB, and image compression on a canvas. */
export function createPhotoAdapters() {
  return {
    files: {
      readFile: async (path) => (await runFileRequest((store) => store.get(path))) ?? null,
      writeFile: (path, bytes) => runFileRequest((store) => store.put(bytes, path)),
      deleteFile: (path) => runFileRequest((store) => store.delete(path)),
      deleteDirectory: (path) => runFileRequest((store) => store.delete(getDirectoryRange(path))),

      async listFileNames(directoryPath) {
        const paths = await runFileRequest((store) => store.getAllKeys(getDirectoryRange(directoryPath)));
        return paths.map((path) => path.slice(directoryPath.length + 1));
      },
    },

    imageCompression: {
      async compressPicture({ uri }, encodings) {
        const image = Object.assign(new Image(), { src: uri });
        await image.decode();
        return Promise.all(encodings.map((encoding) => encodeJpeg(image, encoding)));
      },
      deleteTemporaryFiles: async () => {},
    },
  };
}

async function encodeJpeg(image, { size: { width, height }, quality }) {
  const canvas = new OffscreenCanvas(width, height);
  const context = Object.assign(canvas.getContext("2d"), { imageSmoothingQuality: "high" });
  context.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}

async function runFileRequest(createRequest) {
  const openRequest = indexedDB.open("tagtrail-files");
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForResult(openRequest);
  const store = database.transaction(STORE_NAME, "readwrite").objectStore(STORE_NAME);
  return waitForResult(createRequest(store)).finally(() => database.close());
}

function waitForResult(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function getDirectoryRange(path) {
  return IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
}
