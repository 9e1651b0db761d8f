import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

/** Returns the style sheet that `getStyles` builds from the current theme. */
export function useThemedStyles(getStyles) {
  const theme = useTheme();
  return useMemo(() => StyleSheet.create(getStyles(theme)), [getStyles, theme]);
}
