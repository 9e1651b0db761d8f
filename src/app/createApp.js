import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import ErrorBoundary from "react-native-error-boundary";

import { AuthStoreContext } from "~/hooks/contexts";
import { createAuthStore } from "~/stores/createAuthStore";

import AppProviders from "./AppProviders";
import AuthPhaseSwitch from "./AuthPhaseSwitch";
import { createUserSession } from "./createUserSession";
import ErrorFallback from "./ErrorFallback";
import FontLoader from "./FontLoader";

/** Returns the root component of an app that uses `adapters` and the server at `serverUrl`. */
export function createApp({ adapters, serverUrl }) {
  const authStore = createAuthStore({ adapters, serverUrl, createUserSession });
  preventAutoHideAsync();

  return function App() {
    useEffect(() => {
      authStore.getState().restoreSession();
    }, []);

    return (
      <AuthStoreContext value={authStore}>
        <AppProviders adapters={adapters}>
          <StatusBar style="light" />
          <FontLoader>
            <ErrorBoundary FallbackComponent={ErrorFallback}>
              <AuthPhaseSwitch />
            </ErrorBoundary>
          </FontLoader>
        </AppProviders>
      </AuthStoreContext>
    );
  };
}
