import { AppState } from "react-native";

const appState = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
  },
};

export default appState;
