import { registerRootComponent } from "expo";

import { createNativeAdapters } from "~/adapters/createNativeAdapters";
import { createApp } from "~/app/createApp";
import { parseServerUrl } from "~/network/parseServerUrl";

const serverUrl = parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);

registerRootComponent(createApp({ adapters: createNativeAdapters({ serverUrl }), serverUrl }));
