import { View } from "react-native";

import { COMPACT_FONT_SCALE, useThemedStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A radio group in one row. `options` are `{value, label}`; any other `value` selects nothing. */
export default function SegmentedControl({ label, options, value, onChange, disabled = false }) {
  const styles = useThemedStyles(getStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, index > 0 && styles.divided, isSelected && styles.selected]}
          >
            {isSelected && <Icon name="check" size={16} color="onPrimaryContainer" />}
            <Text
              variant="secondary"
              weight="semibold"
              align="center"
              color={isSelected ? "onPrimaryContainer" : "text"}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={[styles.label, disabled && !isSelected && styles.disabled]}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const getStyles = ({ colors, radii, spacing, targetSizes }) => ({
  group: {
    flexDirection: "row",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  segment: {
    // Each segment starts from its content's width, so a long label keeps its check mark on the same line.
    flexGrow: 1,
    flexShrink: 1,
    minWidth: targetSizes.control,
    minHeight: targetSizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.outline },
  selected: { backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
