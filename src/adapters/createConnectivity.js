import NetInfo from "@react-native-community/netinfo";

export function createConnectivity({ serverUrl }) {
  // By default NetInfo probes a Google host, and on Android it trusts the system's own probe.
  // Neither tells whether `serverUrl` is reachable, for example on a command post's local network.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, useNativeReachability: false });

  return {
    // Both flags are null until they are known.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
