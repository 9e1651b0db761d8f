import appState from "./appState";
import { createConnectivity } from "./createConnectivity";
import database from "./database";
import haptics from "./haptics";
import keyStore from "./keyStore";
import random from "./random";
import signInBrowser from "./signInBrowser";

export function createNativeAdapters({ serverUrl }) {
  return {
    appState,
    connectivity: createConnectivity({ serverUrl }),
    database,
    haptics,
    keyStore,
    random,
    signInBrowser,
  };
}
