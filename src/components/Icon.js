import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";

import { useTheme } from "~/theme";

/** Without `label` the icon is decorative, and screen readers skip it. */
export default function Icon({ name, size = 24, color = "text", label, ...props }) {
  const { colors } = useTheme();
  const accessibilityProps = label ? { role: "img", "aria-label": label } : { "aria-hidden": true };
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color] ?? color}
      {...accessibilityProps}
      {...props}
    />
  );
}
