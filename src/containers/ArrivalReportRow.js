import { useTranslation } from "react-i18next";

import Badge from "~/components/Badge";
import Card from "~/components/Card";
import ChipGroup from "~/components/ChipGroup";
import SummaryRow from "~/components/SummaryRow";
import useArrivalReportText from "~/hooks/useArrivalReportText";
import useSyncStore from "~/hooks/useSyncStore";
import { joinParts } from "~/i18n/joinParts";

const TONES_BY_STATE = { notSent: "warning", open: "info", confirmed: "success", dismissed: "neutral" };

/** An arrival report with its state. */
export default function ArrivalReportRow({ report, showsFacility = false }) {
  const { t } = useTranslation("arrivals");
  const { facility, authorship } = useArrivalReportText(report);
  const isQueued = useSyncStore(({ items }) =>
    items.some(({ entity, payload }) => entity === "arrivalReport" && payload.id === report.id),
  );
  const state = isQueued && report.status === "open" ? "notSent" : report.status;

  return (
    <Card accessible testID="arrival-report-row">
      <SummaryRow title={joinParts(report.tagNumber, showsFacility && facility)} lines={[authorship]} />
      <ChipGroup>
        <Badge tone={TONES_BY_STATE[state]} label={t(`state.${state}`)} />
      </ChipGroup>
    </Card>
  );
}
