import appState from "./appState";
import backgroundTask from "./backgroundTask";
import camera from "./camera";
import { createConnectivity } from "./createConnectivity";
import { createSound } from "./createSound";
import database from "./database";
import deviceAuthentication from "./deviceAuthentication";
import files from "./files";
import haptics from "./haptics";
import imageCompression from "./imageCompression";
import keepAwake from "./keepAwake";
import keyStore from "./keyStore";
import location from "./location";
import random from "./random";
import screenCapture from "./screenCapture";
import signInBrowser from "./signInBrowser";

export function createNativeAdapters({ serverUrl }) {
  return {
    appState,
    backgroundTask,
    camera,
    connectivity: createConnectivity({ serverUrl }),
    database,
    deviceAuthentication,
    files,
    haptics,
    imageCompression,
    keepAwake,
    keyStore,
    location,
    random,
    screenCapture,
    signInBrowser,
    sound: createSound(),
  };
}
