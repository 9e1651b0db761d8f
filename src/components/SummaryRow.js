import { View } from "react-native";

import { useThemedStyles } from "~/theme";

import Text from "./Text";

/** A bold `title` over muted `lines`, between optional `leading` and `trailing` elements. */
export default function SummaryRow({ leading, title, lines = [], trailing }) {
  const styles = useThemedStyles(getStyles);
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
      </View>
      {trailing}
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  content: { flex: 1 },
});
