import { DrawerActions, useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import { COMPACT_FONT_SCALE, useTheme, useThemedStyles } from "~/theme";

const TEXT_PROPS = { color: "onHeader", numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
// The logo is omitted if it would leave the titles and their padding less than this width at font scale 1.
const MIN_TITLES_WIDTH = 196;

export default function ScreenHeader({ title, subtitle, actions = [] }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(getStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key);
  const { width, fontScale } = useWindowDimensions();
  const visibleActions = actions.filter(Boolean);
  const iconsWidth = useTheme().targetSizes.control * (visibleActions.length + 2);
  const hasLogo = isFirstRoute && width - iconsWidth >= MIN_TITLES_WIDTH * fontScale;

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {hasLogo && (
        <View style={styles.logo}>
          <Icon name="tag-heart" color="onHeader" size={28} />
        </View>
      )}
      {!isFirstRoute && (
        <IconButton
          icon="arrow-left"
          label={t("back")}
          color="onHeader"
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={[styles.titles, isFirstRoute && !hasLogo && styles.leadingTitles]}>
        <Text role="heading" variant="title" {...TEXT_PROPS}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" {...TEXT_PROPS}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {visibleActions.map((action) => (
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
  titles: { flex: 1, minHeight: 60, justifyContent: "center", padding: spacing.sm },
  // With the header's own padding, this is the page margin.
  leadingTitles: { paddingLeft: spacing.md },
});
