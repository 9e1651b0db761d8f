import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { useThemedStyles } from "~/theme";

/** `colors` is `{fill, text, border}`. */
export default function CountTile({ label, count, colors: { fill, text, border }, onPress }) {
  const styles = useThemedStyles(getStyles);
  const textProps = { color: text, numberOfLines: 1, adjustsFontSizeToFit: true };
  return (
    <Touchable
      label={`${label}: ${count}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: fill, borderColor: border }]}
    >
      <Text variant="headline" style={styles.count} {...textProps}>
        {count}
      </Text>
      <Text variant="secondary" weight="semibold" {...textProps}>
        {label}
      </Text>
    </Touchable>
  );
}

const getStyles = ({ radii, spacing }) => ({
  // Without right padding, "Immediate" fits a third of a 320 dp screen.
  tile: { paddingLeft: spacing.md, paddingVertical: spacing.sm, borderWidth: 1, borderRadius: radii.control },
  count: { fontSize: 28, lineHeight: 34 },
});
