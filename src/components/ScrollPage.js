import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useThemedStyles } from "~/theme";

// The focused field clears the screen's footer, which moves up with the keyboard, and one line of error text.
const FOCUSED_FIELD_OFFSET = 128;

/** The scrolling body of a screen, with the page margin. It keeps the focused field above the keyboard. */
export default function ScrollPage(props) {
  const styles = useThemedStyles(getStyles);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const getStyles = ({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
