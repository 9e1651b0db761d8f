import { View } from "react-native";

import { COMPACT_FONT_SCALE, useTheme, useThemedStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";
import useAnnouncement from "./useAnnouncement";

/** A full-width status line under the header. `tone` is a key of `theme.tones`; `action` is `{label, onPress}`. */
export default function Banner({ tone, icon, title, message, action }) {
  const styles = useThemedStyles(getStyles);
  const { fill, text } = useTheme().tones[tone];
  const textProps = { variant: "secondary", color: text, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  // `message` is omitted, because its counts change with every upload.
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon} size={20} color={text} />
      <Text role="status" aria-live="polite" style={styles.message} {...textProps}>
        <Text weight="bold" {...textProps}>
          {title}
        </Text>
        {message ? ` · ${message}` : null}
      </Text>
      {action && (
        <Touchable style={styles.action} {...action}>
          <Text weight="bold" {...textProps}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const getStyles = ({ spacing, targetSizes }) => ({
  banner: {
    minHeight: targetSizes.control,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
  },
  message: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  action: { alignSelf: "stretch", justifyContent: "center", paddingHorizontal: spacing.lg },
});
