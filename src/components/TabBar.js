import { View } from "react-native";

import { COMPACT_FONT_SCALE, useThemedStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** The `tabBar` of a top tab navigator. It shows each route's `title` and optional `tabBarIconName`. */
export default function TabBar({ state, descriptors, navigation }) {
  const styles = useThemedStyles(getStyles);
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map((route, index) => {
        const { title, tabBarIconName } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? "primary" : "muted";
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={title}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selected]}
            onPress={() => navigation.navigate(route.name, route.params)}
          >
            {tabBarIconName && <Icon name={tabBarIconName} size={20} color={color} />}
            <Text
              variant="secondary"
              weight="semibold"
              align="center"
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const getStyles = ({ colors, spacing, targetSizes }) => ({
  bar: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: targetSizes.control,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: colors.surface,
  },
  selected: { borderBottomColor: colors.primary },
});
