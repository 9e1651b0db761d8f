import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { TRIAGE_CATEGORIES } from "~/domain/enums";
import { useTheme, useThemedStyles } from "~/theme";

// The width of the longest label with its check mark, at font scale 1.
const MIN_OPTION_WIDTH = 100;

/** A `value` that is not a triage category, such as null, selects nothing. */
export default function TriageSelector({ value, onChange, disabled = false }) {
  const { t } = useTranslation("domain");
  const styles = useThemedStyles(getStyles);
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <View role="radiogroup" aria-label={t("field.triage")} style={styles.group}>
      {TRIAGE_CATEGORIES.map((triage) => {
        const { fill, text, border } = theme.triage[triage];
        const triageStyle = { backgroundColor: fill, borderColor: border };
        const isSelected = triage === value;
        return (
          <Touchable
            key={triage}
            role="radio"
            label={t(`triage.${triage}`)}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(triage)}
            style={[
              styles.option,
              { minWidth: MIN_OPTION_WIDTH * fontScale },
              isSelected && triageStyle,
              disabled && !isSelected && styles.disabled,
            ]}
          >
            {isSelected ? (
              <Icon name="check-bold" size={15} color={text} />
            ) : (
              <View style={[styles.swatch, triageStyle]} />
            )}
            <Text variant="secondary" weight="semibold" color={isSelected ? text : "text"}>
              {t(`triage.${triage}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const getStyles = ({ colors, radii, spacing }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: {
    flexBasis: "30%",
    flexGrow: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: 4 },
  disabled: { opacity: 0.4 },
});
