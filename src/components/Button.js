import { ActivityIndicator } from "react-native";

import { useTheme, useThemedStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const CONTENT_COLOR_ROLES = {
  primary: "onPrimary",
  tonal: "onPrimaryContainer",
  outlined: "primary",
  text: "primary",
  danger: "error",
};

/** `variant` is primary, tonal, outlined, text or danger. With `isIconOnly`, `label` is only spoken. */
export default function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isIconOnly = false,
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useThemedStyles(getStyles);
  const color = useTheme().colors[CONTENT_COLOR_ROLES[variant]];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      {!isIconOnly && (
        <Text weight="bold" color={color} align="center" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const getStyles = ({ colors, radii, spacing, targetSizes }) => ({
  button: {
    minHeight: targetSizes.primary,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: targetSizes.control, paddingHorizontal: spacing.md, borderRadius: radii.control },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  outlined: { borderWidth: 2, borderColor: colors.primary },
  danger: { backgroundColor: colors.errorContainer },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
