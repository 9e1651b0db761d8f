import { createFakeAppState } from "./createFakeAppState";
import { createFakeConnectivity } from "./createFakeConnectivity";
import { createFakeDatabase } from "./createFakeDatabase";
import { createFakeHaptics } from "./createFakeHaptics";
import { createFakeKeyStore } from "./createFakeKeyStore";
import { createFakeSignInBrowser } from "./createFakeSignInBrowser";
import { nodeRandom } from "./nodeRandom";

/** Returns the adapters of one simulated device in Node. Reusing them simulates an app restart. */
export function createFakeAdapters() {
  return {
    appState: createFakeAppState(),
    connectivity: createFakeConnectivity(),
    database: createFakeDatabase(),
    haptics: createFakeHaptics(),
    keyStore: createFakeKeyStore(),
    random: nodeRandom,
    signInBrowser: createFakeSignInBrowser(),
  };
}
