import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import Button from "~/components/Button";
import Text from "~/components/Text";
import BrandScreen from "~/containers/BrandScreen";
import useAuthStore from "~/hooks/useAuthStore";

import SignInNotice from "./SignInNotice";

// Below this window width times the font scale, the button's icon would make its label wrap.
const MIN_WIDTH_WITH_ICON = 340;

export default function SignIn() {
  const { t } = useTranslation("signIn");
  const { width, fontScale } = useWindowDimensions();
  const { phase, signInError, unsentCount, signIn } = useAuthStore();

  return (
    <BrandScreen title={t("common:appName")} subtitle={t("tagline")}>
      <SignInNotice signInError={signInError} unsentCount={unsentCount} />
      <Button
        icon={width >= MIN_WIDTH_WITH_ICON * fontScale ? "domain" : undefined}
        label={t(signInError ? "retry" : "signIn")}
        isLoading={phase === "signingIn"}
        onPress={signIn}
      />
      <Text variant="secondary" color="muted" align="center">
        {t("accountHint")}
      </Text>
    </BrandScreen>
  );
}
