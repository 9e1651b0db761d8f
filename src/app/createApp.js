import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import ErrorBoundary from "react-native-error-boundary";

import { AuthStoreContext, LockStoreContext } from "~/hooks/contexts";
import { createAuthStore } from "~/stores/createAuthStore";
import { createLockStore } from "~/stores/createLockStore";

import AppProviders from "./AppProviders";
import AuthPhaseSwitch from "./AuthPhaseSwitch";
import { createUserSession } from "./createUserSession";
import ErrorFallback from "./ErrorFallback";
import FontLoader from "./FontLoader";
import { uploadInBackground } from "./uploadInBackground";

/**
 * Returns the root component of an app that uses `adapters` and the server at `serverUrl`. It also
 * defines the background task, so the entry point must call it at module scope.
 */
export function createApp({ adapters, serverUrl }) {
  const authStore = createAuthStore({ adapters, serverUrl, createUserSession });
  const lockStore = createLockStore({ adapters, authStore });
  adapters.backgroundTask.defineTask(() => uploadInBackground(authStore));
  preventAutoHideAsync();

  return function App() {
    useEffect(() => {
      authStore.getState().restoreSession();
      adapters.screenCapture.hideFromAppSwitcher();
      adapters.backgroundTask.scheduleTask();
    }, []);

    return (
      <AuthStoreContext value={authStore}>
        <AppProviders adapters={adapters}>
          <StatusBar style="light" />
          <FontLoader>
            <ErrorBoundary FallbackComponent={ErrorFallback}>
              <LockStoreContext value={lockStore}>
                <AuthPhaseSwitch />
              </LockStoreContext>
            </ErrorBoundary>
          </FontLoader>
        </AppProviders>
      </AuthStoreContext>
    );
  };
}
