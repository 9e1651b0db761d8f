import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { COMPACT_FONT_SCALE, useThemedStyles } from "~/theme";

/** Gives each of `actions`, from getRecordActions, an equal share of the width. */
export default function ActionBar({ actions }) {
  const { t } = useTranslation("recordDetail", { keyPrefix: "action" });
  const styles = useThemedStyles(getStyles);
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      {actions.map(({ name, icon, routeName, params }) => (
        <Touchable
          key={name}
          label={t(name)}
          style={styles.action}
          onPress={() => navigation.push(routeName, params)}
        >
          <Icon name={icon} size={28} color="primary" />
          <Text
            variant="secondary"
            weight="semibold"
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t(name)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const getStyles = ({ spacing, targetSizes }) => ({
  bar: { flexDirection: "row" },
  action: {
    flex: 1,
    minHeight: targetSizes.primary,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
