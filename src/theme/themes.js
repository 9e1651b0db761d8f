import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";

import { DARK_COLORS, LIGHT_COLORS } from "./colors";
import { RADII, SPACING, TARGET_SIZES } from "./metrics";
import { createTriageColors } from "./triage";
import { FONT_FAMILIES } from "./typography";

/** Returns the text-on-tint pairs that report a state. Solid fills are reserved for triage. */
function createTones(colors) {
  return {
    neutral: { fill: colors.neutralContainer, text: colors.neutral },
    info: { fill: colors.primaryContainer, text: colors.onPrimaryContainer },
    success: { fill: colors.successContainer, text: colors.success },
    warning: { fill: colors.warningContainer, text: colors.warning },
    error: { fill: colors.errorContainer, text: colors.error },
  };
}

function createTheme(paperTheme, colors) {
  return {
    ...paperTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...paperTheme.colors,
      ...colors,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
    },
    tones: createTones(colors),
    triage: createTriageColors({ colors, isDark: paperTheme.dark }),
    spacing: SPACING,
    radii: RADII,
    targetSizes: TARGET_SIZES,
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);
