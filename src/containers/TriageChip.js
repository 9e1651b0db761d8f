import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { COMPACT_FONT_SCALE, TRIAGE_ICONS, useTheme, useThemedStyles } from "~/theme";

const UNTRIAGED_KIND_ICONS = { person: "account", pet: "paw", property: "bag-personal" };

/** The square that leads a record's row. An untriaged person, pet or property shows its `kind`. */
export default function TriageChip({ triage, kind }) {
  const { t } = useTranslation("domain");
  const styles = useThemedStyles(getStyles);
  const { fill, text, border } = useTheme().triage[triage];
  const icon = (triage === "none" && UNTRIAGED_KIND_ICONS[kind]) || TRIAGE_ICONS[triage];
  return (
    <View testID="triage-chip" style={[styles.chip, { backgroundColor: fill, borderColor: border }]}>
      <Icon name={icon} size={22} color={text} />
      <Text variant="caption" weight="bold" color={text} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(`triageShort.${triage}`)}
      </Text>
    </View>
  );
}

const getStyles = ({ radii }) => ({
  chip: {
    minWidth: 50,
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
