import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "~/components/Button";
import Logo from "~/components/Logo";
import Text from "~/components/Text";
import useAuthStore from "~/hooks/useAuthStore";
import { COMPACT_FONT_SCALE, useThemedStyles } from "~/theme";

import SignInNotice from "./SignInNotice";

export default function SignIn() {
  const { t } = useTranslation("signIn");
  const styles = useThemedStyles(getStyles);
  const insets = useSafeAreaInsets();
  const { phase, signInError, unsentCount, signIn } = useAuthStore();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo />
          <Text
            role="heading"
            variant="display"
            color="onHeader"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.appName}
          >
            {t("common:appName")}
          </Text>
          <Text color="onHeader" align="center">
            {t("tagline")}
          </Text>
        </View>
        <View style={styles.panel}>
          <SignInNotice signInError={signInError} unsentCount={unsentCount} />
          <Button
            icon="domain"
            label={t(signInError ? "retry" : "signIn")}
            isLoading={phase === "signingIn"}
            onPress={signIn}
          />
          <Text variant="secondary" color="muted" align="center" style={{ marginBottom: insets.bottom }}>
            {t("accountHint")}
          </Text>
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
  appName: { marginTop: spacing.md },
  panel: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    backgroundColor: colors.surface,
  },
});
