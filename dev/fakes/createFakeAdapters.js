import { createFakeAppState } from "./createFakeAppState";
import { createFakeBackgroundTask } from "./createFakeBackgroundTask";
import { createFakeCamera } from "./createFakeCamera";
import { createFakeConnectivity } from "./createFakeConnectivity";
import { createFakeDatabase } from "./createFakeDatabase";
import { createFakeDeviceAuthentication } from "./createFakeDeviceAuthentication";
import { createFakeFiles } from "./createFakeFiles";
import { createFakeHaptics } from "./createFakeHaptics";
import { createFakeImageCompression } from "./createFakeImageCompression";
import { createFakeKeyStore } from "./createFakeKeyStore";
import { createFakeLocation } from "./createFakeLocation";
import { createFakeScreenCapture } from "./createFakeScreenCapture";
import { createFakeSignInBrowser } from "./createFakeSignInBrowser";
import { nodeRandom } from "./nodeRandom";

/** Returns the adapters of one simulated device in Node. Reusing them simulates an app restart. */
export function createFakeAdapters() {
  return {
    appState: createFakeAppState(),
    backgroundTask: createFakeBackgroundTask(),
    camera: createFakeCamera(),
    connectivity: createFakeConnectivity(),
    database: createFakeDatabase(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    imageCompression: createFakeImageCompression(),
    keyStore: createFakeKeyStore(),
    location: createFakeLocation(),
    random: nodeRandom,
    screenCapture: createFakeScreenCapture(),
    signInBrowser: createFakeSignInBrowser(),
  };
}
