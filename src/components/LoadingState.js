import { ActivityIndicator, View } from "react-native";

import { useTheme, useThemedStyles } from "~/theme";

import Text from "./Text";

export default function LoadingState({ label }) {
  const styles = useThemedStyles(getStyles);
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="muted">{label}</Text>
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
});
