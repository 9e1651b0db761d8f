import { registerRootComponent } from "expo";

import { createNativeAdapters } from "~/adapters/createNativeAdapters";
import { createApp } from "~/app/createApp";
import { parseServerUrl } from "~/network/parseServerUrl";
import { createLongPollGateway } from "~/sync/push/createLongPollGateway";

const serverUrl = parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
const adapters = { ...createNativeAdapters({ serverUrl }), createPushGateway: createLongPollGateway };

registerRootComponent(createApp({ adapters, serverUrl }));
