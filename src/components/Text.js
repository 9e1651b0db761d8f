import { useContext } from "react";
import { Text as NativeText } from "react-native";

import { FONT_FAMILIES, TEXT_VARIANTS, useTheme } from "~/theme";

import { MaxFontScaleContext } from "./contexts";

/** `color` is a role of `theme.colors` or a colour value. `weight` is a key of FONT_FAMILIES. */
export default function Text({ variant = "body", color = "text", weight, align, style, ...props }) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      // Unlike View, React Native's Text does not translate `aria-live`.
      accessibilityLiveRegion={props["aria-live"]}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] ?? color, textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...props}
    />
  );
}
