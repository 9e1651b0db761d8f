import { Children } from "react";
import { useWindowDimensions, View } from "react-native";

import { useTheme, useThemedStyles } from "~/theme";

/**
 * A row of inputs, with one element of `errors` for each. The errors span the row, because one column is too
 * narrow. Inputs narrower than `minColumnWidth` times the font scale stack instead, each above its own error.
 * `inset` is the distance from the page margin to each side of the row.
 */
export default function InputRow({ ref, errors, minColumnWidth = 88, inset = 0, children }) {
  const styles = useThemedStyles(getStyles);
  const { spacing } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();

  const inputs = Children.toArray(children);
  const availableWidth = windowWidth - 2 * (spacing.lg + inset) - (inputs.length - 1) * spacing.sm;
  const hasColumns = availableWidth / inputs.length >= minColumnWidth * fontScale;

  return (
    <View ref={ref} style={styles.container}>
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
