import { Children } from "react";
import { useWindowDimensions, View } from "react-native";

import { useTheme, useThemedStyles } from "~/theme";

import InputError from "./InputError";
import useErrorFocus from "./useErrorFocus";

/**
 * A row of inputs, in the order of `inputNames`. Their errors span the row, because one column is too narrow.
 * Inputs narrower than `minColumnWidth` times the font scale stack instead, each above its own error.
 */
export default function FormRow({ inputNames, minColumnWidth = 88, children }) {
  const styles = useThemedStyles(getStyles);
  const { spacing } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const rowRef = useErrorFocus(inputNames);

  const inputs = Children.toArray(children);
  const errors = inputNames.map((name) => <InputError key={name} name={name} />);
  const availableWidth = windowWidth - 2 * spacing.lg - (inputs.length - 1) * spacing.sm;
  const hasColumns = availableWidth / inputs.length >= minColumnWidth * fontScale;

  return (
    <View ref={rowRef} style={styles.container}>
      <View style={[styles.inputs, hasColumns && styles.columns]}>
        {inputs.map((input, index) => (
          <View key={input.key} style={[styles.container, hasColumns && styles.column]}>
            {input}
            {!hasColumns && errors[index]}
          </View>
        ))}
      </View>
      {hasColumns && errors}
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  container: { gap: spacing.xs },
  inputs: { gap: spacing.sm },
  columns: { flexDirection: "row" },
  column: { flex: 1 },
});
