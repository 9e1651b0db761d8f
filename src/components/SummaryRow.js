import { useWindowDimensions, View } from "react-native";

import { useThemedStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

/**
 * A bold `title` over muted `lines`, between optional `leading` and `trailing` elements. `trailing` moves
 * under the text in a window narrower than `stacksBelowWidth` times the font scale, unless it is an Icon.
 */
export default function SummaryRow({ leading, title, lines = [], trailing, stacksBelowWidth = 300 }) {
  const styles = useThemedStyles(getStyles);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = trailing?.type !== Icon && width < stacksBelowWidth * fontScale;
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <Text weight="bold">{title}</Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="secondary" color="muted">
            {line}
          </Text>
        ))}
        {isStacked && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isStacked && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  content: { flex: 1 },
  trailing: { maxWidth: "40%" },
  stackedTrailing: { alignItems: "flex-start", marginTop: spacing.xs },
});
