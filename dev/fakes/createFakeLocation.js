/** Grants each request unless the permission is "blocked". Reports a position only through `emitFix`. */
export function createFakeLocation() {
  const listeners = new Set();
  let permission = "denied";

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission !== "blocked") permission = "granted";
      return permission;
    },
    openSettings: async () => {},
    watchPosition(onFix) {
      listeners.add(onFix);
      return () => listeners.delete(onFix);
    },
    setPermission(value) {
      permission = value;
    },
    emitFix: (fix) => listeners.forEach((listener) => listener({ timestamp: Date.now(), ...fix })),
    isWatching: () => listeners.size > 0,
  };
}
