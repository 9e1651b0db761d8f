import { createStore } from "zustand/vanilla";

export function createFakeAppState() {
  const store = createStore(() => "active");

  return {
    subscribe: (listener) => store.subscribe((state) => listener(state)),
    setState: (state) => store.setState(state),
  };
}
