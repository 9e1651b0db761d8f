import { View } from "react-native";

import { useThemedStyles } from "~/theme";

import Touchable from "./Touchable";

/** With `onPress` the whole card is one control, and takes Touchable's `role` and `label`. */
export default function Card({ onPress, isSelected = false, style, ...props }) {
  const styles = useThemedStyles(getStyles);
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const getStyles = ({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // A shadow thickens the border without moving the content.
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
});
