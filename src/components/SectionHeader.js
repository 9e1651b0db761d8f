import { View } from "react-native";

import { useThemedStyles } from "~/theme";

import Text from "./Text";

/** `children` sit at the right of the title, or under it if both do not fit. */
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
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
