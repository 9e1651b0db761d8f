import { Children } from "react";
import { useWindowDimensions, View } from "react-native";

import { useThemedStyles } from "~/theme";

/** Gives each child an equal column. Columns narrower than `minColumnWidth` times the font scale wrap. */
export default function Row({ minColumnWidth = 88, children }) {
  const styles = useThemedStyles(getStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
