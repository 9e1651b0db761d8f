import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Row from "~/components/Row";
import useDelayedFlag from "~/hooks/useDelayedFlag";

// These buttons replace the sheet's, so the second half of a double tap would dismiss the result unread.
const DISMISS_DELAY_MS = 500;

export default function ResultControls({ onNewGroup }) {
  const { t } = useTranslation("groupTransport");
  const navigation = useNavigation();
  const buttonProps = {
    variant: "tonal",
    isCompact: true,
    disabled: !useDelayedFlag(true, DISMISS_DELAY_MS),
  };
  return (
    <Row>
      <Button label={t("newGroup")} onPress={onNewGroup} {...buttonProps} />
      <Button label={t("common:done")} onPress={() => navigation.goBack()} {...buttonProps} />
    </Row>
  );
}
