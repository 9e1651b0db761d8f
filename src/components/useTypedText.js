import { useLayoutEffect, useState } from "react";

/**
 * Returns the `value` and `onChangeText` of a controlled input that shows typed text in the same commit.
 * Paper's Portal delivers `value` one commit late, in which a native input restores the previous text
 * and moves its caret.
 */
export default function useTypedText({ value, onChangeText }) {
  const [typedText, setTypedText] = useState(null);

  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- It is batched with the portal's update.
    if (typedText !== null) setTypedText(null);
  }, [typedText]);

  return {
    value: typedText ?? value,
    onChangeText(text) {
      setTypedText(text);
      onChangeText(text);
    },
  };
}
