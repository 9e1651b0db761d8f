import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { DARK_THEME, LIGHT_THEME } from "./themes";

export default function ThemeProvider({ children }) {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
