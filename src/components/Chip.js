import { useThemedStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A one-tap choice inside a ChipGroup. `role` is radio, checkbox or button. */
export default function Chip({ label, icon, role = "radio", isSelected = false, ...props }) {
  const styles = useThemedStyles(getStyles);
  const color = isSelected ? "onPrimaryContainer" : "text";
  const iconName = icon ?? (isSelected ? "check" : null);
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {iconName && <Icon name={iconName} size={18} color={color} />}
      <Text variant="secondary" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const getStyles = ({ colors, radii, spacing, targetSizes }) => ({
  chip: {
    maxWidth: "100%",
    minHeight: targetSizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
});
