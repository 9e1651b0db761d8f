import { createStore } from "zustand/vanilla";

/** `setConnected` changes only what subscribers are told; it does not block requests. */
export function createFakeConnectivity() {
  const store = createStore(() => true);

  return {
    subscribe(listener) {
      // NetInfo also reports the current state to each new listener.
      listener(store.getState());
      return store.subscribe((isConnected) => listener(isConnected));
    },
    isConnected: store.getState,
    setConnected: (isConnected) => store.setState(isConnected),
  };
}
