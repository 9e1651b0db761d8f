import { View } from "react-native";

import { useTheme, useThemedStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

/** Fills a screen that has nothing to list, and says what to do next. `children` are its actions. */
export default function EmptyState({ icon, title, message, tone = "info", children }) {
  const styles = useThemedStyles(getStyles);
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: fill }]}>
        <Icon name={icon} size={52} color={text} />
      </View>
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
  circle: {
    width: 104,
    height: 104,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: 52,
  },
});
