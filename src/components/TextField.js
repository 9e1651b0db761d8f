import { useContext } from "react";
import { TextInput as NativeTextInput, View } from "react-native";
import { TextInput } from "react-native-paper";

import { COMPACT_FONT_SCALE, useThemedStyles } from "~/theme";

import { MaxFontScaleContext } from "./contexts";
import FieldError from "./FieldError";
import useTypedText from "./useTypedText";

/**
 * An outlined input with `error` under it. `isInvalid` only marks the outline, for fields whose row shows
 * the message. `action` is `{icon, label, onPress}`. `maxFontSizeMultiplier` applies to the typed text.
 */
export default function TextField({
  label,
  error,
  isInvalid = Boolean(error),
  readOnly = false,
  action,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const styles = useThemedStyles(getStyles);
  const maxFontScale = useContext(MaxFontScaleContext);
  const textProps = useTypedText(props);
  return (
    <View style={[styles.field, style]}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={isInvalid}
        editable={!readOnly}
        // Autofill services and the keyboard's dictionary would keep patient data outside the app.
        autoComplete="off"
        importantForAutofill="no"
        autoCorrect={false}
        // Paper clips a larger floating label, so only the typed text scales fully.
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        render={(inputProps) => (
          <NativeTextInput {...inputProps} maxFontSizeMultiplier={maxFontSizeMultiplier ?? maxFontScale} />
        )}
        outlineStyle={styles.outline}
        style={readOnly ? styles.readOnlyInput : styles.input}
        right={
          action && (
            <TextInput.Icon
              icon={action.icon}
              accessibilityLabel={action.label}
              color={styles.action.color}
              forceTextInputFocus={false}
              onPress={action.onPress}
            />
          )
        }
        {...props}
        {...textProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const getStyles = ({ colors, radii, spacing }) => ({
  field: { gap: spacing.xs },
  outline: { borderRadius: radii.control },
  input: { backgroundColor: colors.surface },
  readOnlyInput: { backgroundColor: colors.background },
  action: { color: colors.primary },
});
