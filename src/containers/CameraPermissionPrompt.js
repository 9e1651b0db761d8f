import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import Button from "~/components/Button";
import { MaxFontScaleContext } from "~/components/contexts";
import EmptyState from "~/components/EmptyState";
import useAdapters from "~/hooks/useAdapters";
import { FOOTER_FONT_SCALE, useThemedStyles } from "~/theme";

/**
 * Explains a camera `permission` that is not granted, under `children`.
 * `onEnterManually` adds the manual entry button.
 */
export default function CameraPermissionPrompt({
  permission,
  message,
  onRequest,
  onEnterManually,
  children,
}) {
  const { t } = useTranslation("scanner");
  const styles = useThemedStyles(getStyles);
  const { camera } = useAdapters();
  const isRefused = permission !== "undetermined";
  const actions = [
    permission !== "blocked" && { icon: "camera-outline", label: t("permission.allow"), onPress: onRequest },
    onEnterManually && { icon: "keyboard-outline", label: t("enterManually"), onPress: onEnterManually },
    isRefused && { icon: "cog-outline", label: t("permission.openSettings"), onPress: camera.openSettings },
  ].filter(Boolean);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {children}
        <EmptyState
          icon={isRefused ? "camera-off-outline" : "camera-outline"}
          title={t(isRefused ? "permission.refusedTitle" : "permission.undeterminedTitle")}
          message={permission === "blocked" ? t("permission.blockedMessage", { message }) : message}
        />
      </ScrollView>
      <View style={styles.actions}>
        <MaxFontScaleContext value={FOOTER_FONT_SCALE}>
          {actions.map((action, index) => (
            <Button key={action.label} variant={index === 0 ? "primary" : "outlined"} {...action} />
          ))}
        </MaxFontScaleContext>
      </View>
    </>
  );
}

const getStyles = ({ colors, spacing }) => ({
  content: { flexGrow: 1 },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
