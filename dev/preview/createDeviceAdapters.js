import { LOCK_TIMEOUT_MS } from "~/auth/lockPolicy";

import { createFakeAppState } from "../fakes/createFakeAppState";
import { createFakeBackgroundTask } from "../fakes/createFakeBackgroundTask";
import { createFakeScreenCapture } from "../fakes/createFakeScreenCapture";
import { hasPasscode, setHasPasscode, subscribeToResume } from "./lockSettings";

const LOCATION_STORAGE_KEY = "preview.locationPermission";
// End-to-end tests make the unlock prompt and the position fail through these sessionStorage keys.
const UNLOCK_FAILURE_STORAGE_KEY = "preview.unlockFailure";
const LOCATION_FAILURE_STORAGE_KEY = "preview.locationFailure";
const SAMPLE_LOCATION = { latitude: 30.2849, longitude: -97.7263, accuracy: 8 };
const FIX_INTERVAL_MS = 30_000;

/** Each `openSettings` stands for a user who changes the setting and returns to the app. */
export function createDeviceAdapters() {
  const appState = createFakeAppState();
  let nextPromptResult = "succeeded";

  function resumeApp(backgroundDurationMs = 0) {
    const getTime = Date.now;
    Date.now = () => getTime() - backgroundDurationMs;
    appState.setState("background");
    Date.now = getTime;
    appState.setState("active");
  }

  subscribeToResume(({ shouldLock }) => {
    // The lock screen prompts as it opens, so it stays visible only if that prompt is cancelled.
    if (shouldLock && hasPasscode()) nextPromptResult = "cancelled";
    resumeApp(shouldLock ? LOCK_TIMEOUT_MS : 0);
  });

  return {
    appState,
    backgroundTask: createFakeBackgroundTask(),
    screenCapture: createFakeScreenCapture(),
    location: createLocation(resumeApp),
    deviceAuthentication: {
      hasPasscode: async () => hasPasscode(),
      async authenticateOwner() {
        if (sessionStorage.getItem(UNLOCK_FAILURE_STORAGE_KEY) === "true") return "failed";
        const result = nextPromptResult;
        nextPromptResult = "succeeded";
        return result;
      },
      async openSettings() {
        setHasPasscode(true);
        resumeApp();
      },
    },
  };
}

function createLocation(resumeApp) {
  const getPermission = async () => localStorage.getItem(LOCATION_STORAGE_KEY) ?? "undetermined";

  return {
    getPermission,
    requestPermission() {
      localStorage.setItem(LOCATION_STORAGE_KEY, "granted");
      return getPermission();
    },
    async openSettings() {
      localStorage.setItem(LOCATION_STORAGE_KEY, "denied");
      resumeApp();
    },
    watchPosition(onFix, onError) {
      const emitFix = () =>
        sessionStorage.getItem(LOCATION_FAILURE_STORAGE_KEY) === "true"
          ? onError(new Error("Location services are disabled."))
          : onFix({ ...SAMPLE_LOCATION, timestamp: Date.now() });
      queueMicrotask(emitFix);
      const intervalId = setInterval(emitFix, FIX_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
  };
}
