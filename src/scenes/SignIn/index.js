import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Text from "~/components/Text";
import BrandScreen from "~/containers/BrandScreen";
import useAuthStore from "~/hooks/useAuthStore";
import { useThemedStyles } from "~/theme";

import SignInNotice from "./SignInNotice";

export default function SignIn() {
  const { t } = useTranslation("signIn");
  const styles = useThemedStyles(getStyles);
  const { phase, signInError, unsentCount, signIn } = useAuthStore();

  return (
    <BrandScreen title={t("common:appName")} subtitle={t("tagline")}>
      <SignInNotice signInError={signInError} unsentCount={unsentCount} />
      <Button
        icon="domain"
        label={t(signInError ? "retry" : "signIn")}
        isLoading={phase === "signingIn"}
        style={styles.button}
        onPress={signIn}
      />
      <Text variant="secondary" color="muted" align="center">
        {t("accountHint")}
      </Text>
    </BrandScreen>
  );
}

const getStyles = ({ spacing }) => ({
  // Keeps the label on one line on a 320 dp screen.
  button: { paddingHorizontal: spacing.sm },
});
