import { createNativeAdapters } from "~/adapters/createNativeAdapters";
import { createLongPollGateway } from "~/sync/push/createLongPollGateway";

import { createFakeKeepAwake } from "../fakes/createFakeKeepAwake";
import { isAirplaneModeOn } from "./airplaneMode";
import { createDeviceAdapters } from "./createDeviceAdapters";
import { createPhotoAdapters } from "./createPhotoAdapters";
import { encodeBlobsAsText } from "./encodeBlobsAsText";
import { previewCamera } from "./previewCamera";

// A browser has no secure store. localStorage is acceptable because the preview holds only demo data.
const keyStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

const connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const notifyListener = () => listener(navigator.onLine && !isAirplaneModeOn());

    for (const eventType of ["online", "offline", "storage"]) {
      window.addEventListener(eventType, notifyListener, { signal: subscription.signal });
    }
    notifyListener();
    return () => subscription.abort();
  },
};

/** Returns the native adapters, with fakes for those that a browser cannot run or the panel controls. */
export function createPreviewAdapters({ serverUrl }) {
  const adapters = createNativeAdapters({ serverUrl });
  return {
    ...adapters,
    ...createDeviceAdapters(),
    ...createPhotoAdapters(),
    camera: previewCamera,
    createPushGateway: createLongPollGateway,
    keepAwake: createFakeKeepAwake(),
    keyStore,
    connectivity,
    database: encodeBlobsAsText(adapters.database),
    sound: {
      async playAlert() {
        // A browser rejects playback until the user has interacted with the page.
        if (navigator.userActivation.hasBeenActive) await adapters.sound.playAlert();
      },
    },
  };
}
