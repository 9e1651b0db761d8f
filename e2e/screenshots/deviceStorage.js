// The preview runs SQLite in a web worker, and keeps photo files in IndexedDB.

/** Fails every later SQLite statement. */
export function failDatabase(page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error("database or disk is full");
    };
  });
}

/** Leaves every later SQLite statement that matches `sqlPattern` pending. */
export function holdStatements(page, sqlPattern) {
  return page.evaluate((pattern) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (!pattern.test(message.data.source)) postMessage.call(this, message);
    };
  }, sqlPattern);
}

/** Truncates the ciphertext of every outbox item that is saved before the next reload. */
export function corruptOutboxWrites(page) {
  return page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    let isOutboxWrite = false;
    Worker.prototype.postMessage = function (message) {
      const { source, bindParams } = message.data;
      if (source) isOutboxWrite = source.includes("INTO outbox");
      for (const [key, value] of Object.entries((isOutboxWrite && bindParams) || {})) {
        if (String(value).startsWith("blob;base64,")) bindParams[key] = value.slice(0, -8);
      }
      postMessage.call(this, message);
    };
  });
}

export function deletePhotoFiles(page) {
  return page.evaluate(
    () =>
      new Promise((resolve, reject) => {
        const request = indexedDB.deleteDatabase("tagtrail-files");
        request.onsuccess = () => resolve();
        request.onerror = () => reject(request.error);
      }),
  );
}

export function deleteDataKey(page) {
  return page.evaluate(() =>
    localStorage.removeItem(Object.keys(localStorage).find((key) => /data.?key/i.test(key))),
  );
}
