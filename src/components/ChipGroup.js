import { View } from "react-native";

import { useThemedStyles } from "~/theme";

/** Lays chips or badges out in wrapping rows. */
export default function ChipGroup({ style, ...props }) {
  const styles = useThemedStyles(getStyles);
  return <View style={[styles.group, style]} {...props} />;
}

const getStyles = ({ spacing }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
