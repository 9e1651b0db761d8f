import { createFakeAppState } from "./createFakeAppState";
import { createFakeBackgroundTask } from "./createFakeBackgroundTask";
import { createFakeCamera } from "./createFakeCamera";
import { createFakeConnectivity } from "./createFakeConnectivity";
import { createFakeDatabase } from "./createFakeDatabase";
import { createFakeDeviceAuthentication } from "./createFakeDeviceAuthentication";
import { createFakeFiles } from "./createFakeFiles";
import { createFakeHaptics } from "./createFakeHaptics";
import { createFakeImageCompression } from "./createFakeImageCompression";
import { createFakeKeepAwake } from "./createFakeKeepAwake";
import { createFakeKeyStore } from "./createFakeKeyStore";
import { createFakeLocation } from "./createFakeLocation";
import { createFakePushGateway } from "./createFakePushGateway";
import { createFakeScreenCapture } from "./createFakeScreenCapture";
import { createFakeSignInBrowser } from "./createFakeSignInBrowser";
import { createFakeSound } from "./createFakeSound";
import { nodeRandom } from "./nodeRandom";

/** Returns the adapters of one simulated device in Node. Reusing them simulates an app restart. */
export function createFakeAdapters() {
  const pushGateway = createFakePushGateway();
  return {
    appState: createFakeAppState(),
    backgroundTask: createFakeBackgroundTask(),
    camera: createFakeCamera(),
    connectivity: createFakeConnectivity(),
    createPushGateway: () => pushGateway,
    database: createFakeDatabase(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    imageCompression: createFakeImageCompression(),
    keepAwake: createFakeKeepAwake(),
    keyStore: createFakeKeyStore(),
    location: createFakeLocation(),
    pushGateway,
    random: nodeRandom,
    screenCapture: createFakeScreenCapture(),
    signInBrowser: createFakeSignInBrowser(),
    sound: createFakeSound(),
  };
}
