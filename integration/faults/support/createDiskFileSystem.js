import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Returns the part of expo-file-system that the files adapter uses, on a temporary directory. */
export function createDiskFileSystem() {
  const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), "tagtrail-container-"));
  const Paths = { document: path.join(rootDirectory, "container") };
  let remainingWriteCount = Infinity;

  class Entry {
    constructor(...segments) {
      this.uri = path.resolve(...segments);
      this.name = path.basename(this.uri);
    }

    get exists() {
      return fs.existsSync(this.uri);
    }

    delete() {
      fs.rmSync(this.uri, { recursive: true });
    }
  }

  class File extends Entry {
    create() {
      fs.mkdirSync(path.dirname(this.uri), { recursive: true });
      fs.writeFileSync(this.uri, "");
    }

    write(bytes) {
      const isFull = remainingWriteCount-- <= 0;
      fs.writeFileSync(this.uri, isFull ? bytes.subarray(0, bytes.length / 2) : bytes);
      if (isFull) throw new Error("ENOSPC: no space left on device");
    }

    async bytes() {
      return Uint8Array.from(fs.readFileSync(this.uri));
    }
  }

  class Directory extends Entry {
    list() {
      return fs.readdirSync(this.uri).map((name) => new File(this.uri, name));
    }
  }

  return {
    expoModule: { Directory, File, Paths },

    /** After `writeCount` more writes, each write stores half of its bytes and throws. */
    setRemainingWriteCount(writeCount) {
      remainingWriteCount = writeCount;
    },

    /** Moves the document directory, as an iOS update does. */
    moveContainer() {
      fs.renameSync(Paths.document, `${Paths.document}-updated`);
      Paths.document += "-updated";
    },

    listFilePaths: () =>
      fs
        .readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => path.join(entry.parentPath, entry.name)),

    deleteAllFiles: () => fs.rmSync(rootDirectory, { recursive: true, force: true }),
  };
}
