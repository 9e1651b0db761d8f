import { View } from "react-native";

import Row from "~/components/Row";
import { useThemedStyles } from "~/theme";

import InputError from "./InputError";
import useErrorFocus from "./useErrorFocus";

/** A row of inputs. The errors of `inputNames` span its full width, because one column is too narrow. */
export default function FormRow({ inputNames, minColumnWidth, children }) {
  const styles = useThemedStyles(getStyles);
  const rowRef = useErrorFocus(inputNames);
  return (
    <View ref={rowRef} style={styles.container}>
      <Row minColumnWidth={minColumnWidth}>{children}</Row>
      {inputNames.map((name) => (
        <InputError key={name} name={name} />
      ))}
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  container: { gap: spacing.xs },
});
