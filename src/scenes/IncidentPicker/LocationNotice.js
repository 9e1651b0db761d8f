import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Row from "~/components/Row";
import useLocationStore from "~/hooks/useLocationStore";

/** Offers the location permission before an incident is open, so that no system prompt interrupts triage. */
export default function LocationNotice() {
  const { t } = useTranslation("location", { keyPrefix: "notice" });
  const { permission, isNoticeDismissed, requestPermission, dismissNotice } = useLocationStore();
  if (permission !== "undetermined" || isNoticeDismissed) return null;

  return (
    <Notice icon="map-marker-outline" title={t("title")} message={t("message")}>
      <Row minColumnWidth={120}>
        <Button isCompact variant="outlined" label={t("dismiss")} onPress={dismissNotice} />
        <Button isCompact label={t("allow")} onPress={requestPermission} />
      </Row>
    </Notice>
  );
}
