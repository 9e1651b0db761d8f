import { View } from "react-native";

import { useTheme, useThemedStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import useAnnouncement from "./useAnnouncement";

const TONE_ICONS = {
  neutral: "information-outline",
  info: "information",
  success: "check-circle",
  warning: "alert",
  error: "alert-circle",
};

const ANNOUNCED_TONES = ["success", "warning", "error"];

/** A tinted message box. `children` are its actions. */
export default function Notice({
  tone = "info",
  icon = TONE_ICONS[tone],
  title,
  message,
  children,
  style,
  testID,
}) {
  const styles = useThemedStyles(getStyles);
  const { fill, text } = useTheme().tones[tone];
  useAnnouncement(ANNOUNCED_TONES.includes(tone) ? [title, message].filter(Boolean).join(". ") : null);
  return (
    <View testID={testID} style={[styles.notice, { backgroundColor: fill }, style]}>
      <View accessible role="alert" aria-live="polite" style={styles.summary}>
        <Icon name={icon} color={text} />
        <View style={styles.lines}>
          {title ? (
            <Text weight="bold" color={text}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="secondary" color={text}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const getStyles = ({ radii, spacing }) => ({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.control },
  summary: { flexDirection: "row", gap: spacing.md },
  lines: { flex: 1, justifyContent: "center" },
});
