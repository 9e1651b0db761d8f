import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Footer from "~/components/Footer";
import { useThemedStyles } from "~/theme";

import AlertBanner from "./AlertBanner";
import ScreenHeader from "./ScreenHeader";

/** The frame of a stack route. `headerActions` are `{icon, label, onPress}`; falsy entries are skipped. */
export default function Screen({
  title,
  subtitle,
  headerActions,
  footer,
  hasBottomInset = !footer,
  children,
}) {
  const styles = useThemedStyles(getStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, hasBottomInset && { paddingBottom: insets.bottom }]}>
      <ScreenHeader title={title} subtitle={subtitle} actions={headerActions} />
      <AlertBanner />
      <View style={styles.body}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const getStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
});
