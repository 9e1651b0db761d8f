import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Row from "~/components/Row";
import useGroupPlan from "~/hooks/useGroupPlan";

/** Each of `actions` is enabled if at least one of `records` can take it. */
export default function ActionButtons({ actions, ...props }) {
  return (
    <Row>
      {actions.map((action) => (
        <ActionButton key={action} action={action} {...props} />
      ))}
    </Row>
  );
}

function ActionButton({ action, records, onSelect }) {
  const { t } = useTranslation("groupTransport");
  const plan = useGroupPlan(action, records);
  return (
    <Button
      label={t(`action.${action}`)}
      disabled={plan.records.length === 0}
      onPress={() => onSelect(action)}
    />
  );
}
