import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Logo from "~/components/Logo";
import Text from "~/components/Text";
import { COMPACT_FONT_SCALE, useThemedStyles } from "~/theme";

/** The logo and `title` on the brand colour, above a panel that holds `children`. */
export default function BrandScreen({ title, subtitle, children }) {
  const styles = useThemedStyles(getStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo />
          <Text
            role="heading"
            variant="display"
            color="onHeader"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <Text color="onHeader" align="center">
            {subtitle}
          </Text>
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <View style={styles.actions}>{children}</View>
        </View>
      </ScrollView>
    </View>
  );
}

const getStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
  title: { marginTop: spacing.md },
  panel: { backgroundColor: colors.surface },
  actions: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
