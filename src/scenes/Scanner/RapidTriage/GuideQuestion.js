import { View } from "react-native";

import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useAnnouncement from "~/components/useAnnouncement";
import useDelayedFlag from "~/hooks/useDelayedFlag";
import { useThemedStyles } from "~/theme";

import { DOUBLE_TAP_LOCK_MS } from "./triageState";

/** `options` are `{value, label}`. They ignore taps just after mounting, so a double tap answers once. */
export default function GuideQuestion({ caption, text, options, onAnswer }) {
  const styles = useThemedStyles(getStyles);
  const isEnabled = useDelayedFlag(true, DOUBLE_TAP_LOCK_MS);
  useAnnouncement(text);
  return (
    <>
      <View accessible aria-live="polite" style={styles.question}>
        <Text variant="label" color="muted">
          {caption}
        </Text>
        <Text role="heading" variant="headline">
          {text}
        </Text>
      </View>
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          label={label}
          disabled={!isEnabled}
          onPress={() => onAnswer(value)}
          style={styles.answer}
        >
          <Text variant="title" color="onPrimaryContainer" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </>
  );
}

const getStyles = ({ colors, radii, spacing }) => ({
  question: { minHeight: 116, gap: spacing.xs },
  answer: {
    minHeight: 88,
    justifyContent: "center",
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.primaryContainer,
  },
});
