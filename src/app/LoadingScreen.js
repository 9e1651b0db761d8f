import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Logo from "~/components/Logo";
import { useThemedStyles } from "~/theme";

/** Matches the native splash screen, so that the change between them is invisible. */
export default function LoadingScreen() {
  const { t } = useTranslation("app");
  const styles = useThemedStyles(getStyles);
  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={styles.screen}>
      <Logo />
    </View>
  );
}

const getStyles = ({ colors }) => ({
  screen: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.header },
});
