import { useContext, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COMPACT_FONT_SCALE, FOOTER_FONT_SCALE, useTheme, useThemedStyles } from "~/theme";

import { MaxFontScaleContext, SheetHostContext } from "./contexts";
import IconButton from "./IconButton";
import Text from "./Text";
import useAnnouncement from "./useAnnouncement";

/**
 * A modal panel at the bottom of the screen, within thumb reach. It renders in the nearest SheetHost,
 * not in a native window, so `children` have no access to the scene's navigation or form context.
 */
export default function Sheet({ isVisible, ...props }) {
  return isVisible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(getStyles);
  const { spacing } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const registerOpenSheet = useContext(SheetHostContext);
  useLayoutEffect(() => registerOpenSheet(), [registerOpenSheet]);
  useAnnouncement(title);

  const paddingBottom = Math.max(keyboardHeight, insets.bottom);
  // On iOS, Paper adds an inner view that does not shrink, so a tall sheet's footer would leave the screen.
  const maxHeight = windowHeight - insets.top - spacing.xl - paddingBottom;

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t("dismiss")}
        style={styles.wrapper}
        contentContainerStyle={[styles.sheet, { paddingBottom }]}
      >
        <View role="dialog" aria-label={title} style={[styles.dialog, { maxHeight }]}>
          <View style={styles.header}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={3}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t("close")} color="muted" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <View style={styles.footer}>
              <MaxFontScaleContext value={FOOTER_FONT_SCALE}>{footer}</MaxFontScaleContext>
            </View>
          )}
        </View>
      </Modal>
    </Portal>
  );
}

const getStyles = ({ colors, radii, spacing }) => ({
  wrapper: { justifyContent: "flex-end", marginBottom: 0, paddingTop: spacing.xl },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialog: { flexShrink: 1 },
  header: { flexDirection: "row", alignItems: "center", padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
