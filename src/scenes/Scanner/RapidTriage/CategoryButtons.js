import { View } from "react-native";

import { useThemedStyles } from "~/theme";

import CategoryButton from "./CategoryButton";

/** Takes `disabled` and `onSelect(triage)`. */
export default function CategoryButtons(props) {
  const styles = useThemedStyles(getStyles);
  return (
    <View style={styles.column}>
      <CategoryButton triage="immediate" {...props} />
      <CategoryButton triage="delayed" {...props} />
      <CategoryButton triage="minor" {...props} />
      <View style={styles.row}>
        <CategoryButton triage="expectant" isHalfWidth {...props} />
        <CategoryButton triage="deceased" isHalfWidth {...props} />
      </View>
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  column: { flexGrow: 1, gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
});
