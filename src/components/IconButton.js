import { useThemedStyles } from "~/theme";

import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({ icon, label, color = "primary", style, ...props }) {
  const styles = useThemedStyles(getStyles);
  return (
    <Touchable label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={26} />
    </Touchable>
  );
}

const getStyles = ({ radii, targetSizes }) => ({
  button: {
    minWidth: targetSizes.control,
    minHeight: targetSizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
});
