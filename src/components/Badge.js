import { View } from "react-native";

import { useTheme, useThemedStyles } from "~/theme";

import Text from "./Text";

/** A short state word. `tone` is a key of `theme.tones`; `colors` (`{fill, text, border}`) overrides it. */
export default function Badge({ label, tone = "neutral", colors, style }) {
  const styles = useThemedStyles(getStyles);
  const { tones } = useTheme();
  const { fill, text, border = fill } = colors ?? tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: border }, style]}>
      <Text variant="caption" weight="bold" color={text}>
        {label}
      </Text>
    </View>
  );
}

const getStyles = ({ radii, spacing }) => ({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.badge,
  },
});
