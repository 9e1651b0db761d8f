import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

/** Returns a store of `actions` and `deriveState()`, which runs again when one of `sources` changes. */
export function createDerivedStore({ sources, deriveState, actions }) {
  const buildState = () => ({ ...deriveState(), ...actions });
  const store = createStore(buildState);

  function updateState() {
    const state = buildState();
    if (!shallow(state, store.getState())) store.setState(state);
  }

  sources.forEach((source) => source.subscribe(updateState));
  return store;
}
