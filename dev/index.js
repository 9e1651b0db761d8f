import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";

import { createApp } from "~/app/createApp";

import { createPreviewAdapters } from "./preview/createPreviewAdapters";
import { installOfflineRequests } from "./preview/installOfflineRequests";
import PreviewPage from "./preview/PreviewPage";

const MIN_FRAMED_WINDOW_WIDTH = 720;
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

if (window.location.pathname === "/auth") {
  // The sign-in popup only returns the authorization code: its opener holds the lock on the database.
  maybeCompleteAuthSession();
} else if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  // PreviewPage loads this entry again in a phone-sized iframe, which takes the next branch.
  registerRootComponent(PreviewPage);
} else {
  installOfflineRequests();
  registerRootComponent(createApp({ adapters: createPreviewAdapters({ serverUrl }), serverUrl }));
}
