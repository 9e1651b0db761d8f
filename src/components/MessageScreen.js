import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useThemedStyles } from "~/theme";

import EmptyState from "./EmptyState";
import Footer from "./Footer";
import Icon from "./Icon";
import Text from "./Text";

/** A whole screen outside the navigator. It takes EmptyState's props, and its actions as `footer`. */
export default function MessageScreen({ footer, ...emptyStateProps }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(getStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Icon name="tag-heart" color="onHeader" size={28} />
        <Text variant="title" color="onHeader">
          {t("appName")}
        </Text>
      </View>
      <ScrollView style={styles.body} contentContainerStyle={styles.content}>
        <EmptyState {...emptyStateProps} />
      </ScrollView>
      <Footer>{footer}</Footer>
    </View>
  );
}

const getStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: spacing.lg },
  body: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
});
