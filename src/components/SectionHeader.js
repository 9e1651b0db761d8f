import { View } from "react-native";

import { useThemedStyles } from "~/theme";

import Text from "./Text";

/** `children` sit at the right of the title. */
export default function SectionHeader({ title, children }) {
  const styles = useThemedStyles(getStyles);
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" color="muted" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
