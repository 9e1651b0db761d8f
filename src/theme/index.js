export { useTheme } from "react-native-paper";

export { INCIDENT_TYPE_ICONS } from "./incidentTypes";
export { default as ThemeProvider } from "./ThemeProvider";
export { DARK_THEME } from "./themes";
export { TRIAGE_ICONS } from "./triage";
export {
  COMPACT_FONT_SCALE,
  FONT_ASSETS,
  FONT_FAMILIES,
  FOOTER_FONT_SCALE,
  TEXT_VARIANTS,
} from "./typography";
export { useThemedStyles } from "./useThemedStyles";
