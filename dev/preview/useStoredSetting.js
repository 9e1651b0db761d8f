import { useSyncExternalStore } from "react";

function subscribeToStorage(listener) {
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}

/** Returns `[value, setValue]` for a setting in localStorage, which the app's iframe can also change. */
export default function useStoredSetting(readValue, writeValue) {
  function setValue(value) {
    writeValue(value);
    // The browser dispatches `storage` only in the other windows.
    window.dispatchEvent(new Event("storage"));
  }

  return [useSyncExternalStore(subscribeToStorage, readValue), setValue];
}
