import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FOOTER_FONT_SCALE, useThemedStyles } from "~/theme";

import { MaxFontScaleContext } from "./contexts";

/** Holds a screen's main actions above the home bar, or above the keyboard while that is open. */
export default function Footer({ children }) {
  const styles = useThemedStyles(getStyles);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <View style={styles.content}>
          <MaxFontScaleContext value={FOOTER_FONT_SCALE}>{children}</MaxFontScaleContext>
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const getStyles = ({ colors, spacing }) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
