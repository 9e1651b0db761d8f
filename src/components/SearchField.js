import { useState } from "react";
import { TextInput, View } from "react-native";

import { COMPACT_FONT_SCALE, FONT_FAMILIES, TEXT_VARIANTS, useTheme, useThemedStyles } from "~/theme";

import Icon from "./Icon";
import IconButton from "./IconButton";

/** `label` is both the placeholder and the spoken name. */
export default function SearchField({ label, clearLabel, value, onChangeText, style, ...props }) {
  const styles = useThemedStyles(getStyles);
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon name="magnify" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.input}
        {...props}
      />
      {value !== "" && (
        <IconButton icon="close" label={clearLabel} color="muted" onPress={() => onChangeText("")} />
      )}
    </View>
  );
}

const getStyles = ({ colors, radii, spacing, targetSizes }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: targetSizes.control,
    paddingHorizontal: spacing.sm,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
