import IconTile from "~/components/IconTile";
import SummaryRow from "~/components/SummaryRow";
import Touchable from "~/components/Touchable";
import { useThemedStyles } from "~/theme";

export default function DrawerLink({ icon, tone, title, description, onPress }) {
  const styles = useThemedStyles(getStyles);
  return (
    <Touchable label={description ? `${title}, ${description}` : title} style={styles.link} onPress={onPress}>
      <SummaryRow leading={<IconTile icon={icon} tone={tone} />} title={title} lines={[description]} />
    </Touchable>
  );
}

const getStyles = ({ colors, spacing }) => ({
  link: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
