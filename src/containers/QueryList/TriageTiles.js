import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { TRIAGE_CATEGORIES } from "~/domain/enums";
import { COMPACT_FONT_SCALE, useTheme, useThemedStyles } from "~/theme";

const TEXT_PROPS = {
  weight: "bold",
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

// The gap between tiles belongs to their touch targets, which keeps each 48 dp wide on a 320 dp screen.
const TILE_INSET = 3;

/** One count per triage category. Each tile toggles its category in the triage filter. */
export default function TriageTiles({ countByTriage, selectedValues, onToggle }) {
  const { t } = useTranslation("recordList");
  const styles = useThemedStyles(getStyles);
  const theme = useTheme();

  return (
    <View role="group" aria-label={t("filters.byTriage")} style={styles.row}>
      {TRIAGE_CATEGORIES.map((triage) => {
        const isSelected = selectedValues.includes(triage);
        const isExcluded = selectedValues.length > 0 && !isSelected;
        const { fill, text } = theme.triage[isExcluded ? "none" : triage];
        return (
          <Touchable
            key={triage}
            role="checkbox"
            label={`${t(`domain:triage.${triage}`)}, ${t("recordCount", { count: countByTriage[triage] })}`}
            aria-checked={isSelected}
            onPress={() => onToggle(triage)}
            style={styles.target}
          >
            <View style={[styles.tile, { backgroundColor: fill, borderColor: theme.triage[triage].border }]}>
              <Text variant="title" color={text} {...TEXT_PROPS}>
                {countByTriage[triage]}
              </Text>
              <Text variant="caption" color={text} {...TEXT_PROPS}>
                {t(`domain:triageShort.${triage}`)}
              </Text>
            </View>
            {isSelected && (
              <View style={styles.checkMark}>
                <Icon name="check-bold" size={12} color="onPrimary" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const getStyles = ({ colors, radii, targetSizes }) => ({
  row: { flexDirection: "row", marginHorizontal: -TILE_INSET },
  target: { flex: 1, paddingHorizontal: TILE_INSET },
  tile: {
    minHeight: targetSizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.control,
  },
  checkMark: {
    position: "absolute",
    top: -6,
    right: -2,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
});
