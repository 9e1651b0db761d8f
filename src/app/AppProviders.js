import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import SheetHost from "~/components/SheetHost";
import DeviceTimeProvider from "~/containers/DeviceTimeProvider";
import { AdaptersContext } from "~/hooks/contexts";
import i18n from "~/i18n";
import { ThemeProvider } from "~/theme";

/** The providers that need no signed-in user. */
export default function AppProviders({ adapters, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <AdaptersContext value={adapters}>
              <DeviceTimeProvider>
                <ThemeProvider>
                  <SheetHost>{children}</SheetHost>
                </ThemeProvider>
              </DeviceTimeProvider>
            </AdaptersContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
