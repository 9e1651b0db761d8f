import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";

import { FONT_ASSETS } from "~/theme";

/** Keeps the native splash screen until the fonts load. After a failure, system fonts are used. */
export default function FontLoader({ children }) {
  const [isLoaded, loadError] = useFonts(FONT_ASSETS);
  const isSettled = isLoaded || loadError !== null;

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  return isSettled ? children : null;
}
