import { createStore } from "zustand/vanilla";

const MAX_FIX_AGE_MS = 120_000;

/** The location permission and the latest fix, which is kept in memory so that a save never waits for it. */
export function createLocationStore({ adapters: { appState, location } }) {
  let latestFix = null;

  const store = createStore(() => ({
    /** @type {null | "undetermined" | "granted" | "denied" | "blocked"} */
    permission: null,
    /** Why the device reports no position, for example because its location services are off. */
    error: null,
    isNoticeDismissed: false,
    dismissNotice: () => store.setState({ isNoticeDismissed: true }),
    requestPermission: () => updatePermission(location.requestPermission),
    getRecentLocation,
    startTracking,
  }));

  const reportError = (error) => store.setState({ error });

  function updatePermission(readPermission) {
    return readPermission().then((permission) => store.setState({ permission }), reportError);
  }

  function storeFix(fix) {
    latestFix = fix;
    store.setState({ error: null });
  }

  /** Returns `{latitude, longitude, accuracy}`, or null without permission or a recent fix. */
  function getRecentLocation() {
    if (store.getState().permission !== "granted" || latestFix === null) return null;
    const { timestamp, ...coordinates } = latestFix;
    return Math.abs(Date.now() - timestamp) <= MAX_FIX_AGE_MS ? coordinates : null;
  }

  /** Watches the position while permitted and in the foreground. Returns a function that stops it. */
  function startTracking() {
    let isInForeground = true;
    let stopWatch = null;

    function updateWatch() {
      if (isInForeground && store.getState().permission === "granted") {
        stopWatch ??= location.watchPosition(storeFix, reportError);
      } else {
        stopWatch?.();
        stopWatch = null;
      }
    }

    function handleAppState(state) {
      isInForeground = state !== "background";
      // The permission can change in the system settings while the app is in the background.
      if (state === "active") updatePermission(location.getPermission);
      else updateWatch();
    }

    const unsubscribers = [store.subscribe(updateWatch), appState.subscribe(handleAppState)];
    updatePermission(location.getPermission);

    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      stopWatch?.();
    };
  }

  return store;
}
