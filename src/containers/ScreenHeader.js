import { DrawerActions, useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import { COMPACT_FONT_SCALE, useThemedStyles } from "~/theme";

const TEXT_PROPS = { color: "onHeader", numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

export default function ScreenHeader({ title, subtitle, actions = [] }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(getStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key);

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {isFirstRoute ? (
        <View style={styles.logo}>
          <Icon name="tag-heart" color="onHeader" size={28} />
        </View>
      ) : (
        <IconButton
          icon="arrow-left"
          label={t("back")}
          color="onHeader"
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        <Text role="heading" variant="title" {...TEXT_PROPS}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" {...TEXT_PROPS}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions.filter(Boolean).map((action) => (
        <IconButton key={action.label} color="onHeader" {...action} />
      ))}
      <IconButton
        icon="menu"
        label={t("menu")}
        color="onHeader"
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    </View>
  );
}

const getStyles = ({ colors, spacing, targetSizes }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.header,
  },
  logo: { width: targetSizes.control, alignItems: "center" },
  titles: { flex: 1, minHeight: 60, justifyContent: "center", paddingHorizontal: spacing.sm },
});
