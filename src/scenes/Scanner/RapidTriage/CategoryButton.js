import { useTranslation } from "react-i18next";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { COMPACT_FONT_SCALE, TRIAGE_ICONS, useTheme, useThemedStyles } from "~/theme";

/** A button in the colour of `triage`. `label` defaults to the category's name. */
export default function CategoryButton({ triage, label, isHalfWidth = false, disabled, onSelect, style }) {
  const { t } = useTranslation("domain");
  const styles = useThemedStyles(getStyles);
  const { fill, text, border } = useTheme().triage[triage];
  const displayedLabel = label ?? t(`triage.${triage}`);
  return (
    <Touchable
      label={displayedLabel}
      disabled={disabled}
      onPress={() => onSelect(triage)}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        isHalfWidth && styles.halfWidth,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={TRIAGE_ICONS[triage]} size={isHalfWidth ? 22 : 30} color={text} />
      <Text
        variant={isHalfWidth ? "body" : "headline"}
        weight="bold"
        color={text}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {displayedLabel}
      </Text>
    </Touchable>
  );
}

const getStyles = ({ radii, spacing, targetSizes }) => ({
  button: {
    flexGrow: 1,
    minHeight: targetSizes.primary,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  halfWidth: { flexBasis: 0, gap: spacing.sm },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
