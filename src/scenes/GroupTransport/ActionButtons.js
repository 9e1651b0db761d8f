import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Row from "~/components/Row";
import useGroupPlan from "~/hooks/useGroupPlan";
import { useThemedStyles } from "~/theme";

// At font scale 2, two buttons of this width share a row of a 320 dp screen.
const MIN_BUTTON_WIDTH = 68;

/** Each of `actions` is enabled if at least one of `records` can take it. */
export default function ActionButtons({ actions, ...props }) {
  return (
    <Row minColumnWidth={MIN_BUTTON_WIDTH}>
      {actions.map((action) => (
        <ActionButton key={action} action={action} {...props} />
      ))}
    </Row>
  );
}

function ActionButton({ action, records, onSelect }) {
  const { t } = useTranslation("groupTransport");
  const styles = useThemedStyles(getStyles);
  const plan = useGroupPlan(action, records);
  return (
    <Button
      label={t(`action.${action}`)}
      disabled={plan.records.length === 0}
      style={styles.button}
      onPress={() => onSelect(action)}
    />
  );
}

const getStyles = ({ spacing }) => ({
  button: { paddingHorizontal: spacing.xs },
});
