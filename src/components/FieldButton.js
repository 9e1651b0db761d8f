import { View } from "react-native";

import { useThemedStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import TextField from "./TextField";
import Touchable from "./Touchable";

/** Looks like a TextField that holds `text`, and opens a picker. */
export default function FieldButton({ label, text, icon, disabled = false, ...props }) {
  const styles = useThemedStyles(getStyles);
  return (
    <Touchable label={text ? `${label}, ${text}` : label} disabled={disabled} {...props}>
      <View aria-hidden pointerEvents="none">
        <TextField
          label={label}
          value={text}
          readOnly={disabled}
          editable={false}
          // An input would clip a long `text`, and on Android show only its end.
          // Paper truncates `label` to the width that `onLayout` reports.
          render={({ onLayout }) => (
            <View style={styles.text} onLayout={onLayout}>
              <Text>{text}</Text>
            </View>
          )}
        />
        {/* TextField's `action` would nest a second button inside this one. */}
        <View style={styles.icon}>{!disabled && <Icon name={icon} color="primary" />}</View>
      </View>
    </Touchable>
  );
}

const getStyles = ({ spacing, targetSizes }) => ({
  text: {
    minHeight: targetSizes.control,
    justifyContent: "center",
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxl,
  },
  icon: { position: "absolute", top: spacing.sm, right: spacing.sm, bottom: 0, justifyContent: "center" },
});
