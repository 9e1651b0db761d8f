import { registerRootComponent } from "expo";

import { createNativeAdapters } from "~/adapters/createNativeAdapters";
import { createApp } from "~/app/createApp";

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error("EXPO_PUBLIC_SERVER_URL must be set to the Tagtrail server's URL at build time.");
}

registerRootComponent(createApp({ adapters: createNativeAdapters({ serverUrl }), serverUrl }));
