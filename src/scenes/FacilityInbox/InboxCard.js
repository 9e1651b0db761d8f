import { memo } from "react";
import { useTranslation } from "react-i18next";

import Badge from "~/components/Badge";
import Card from "~/components/Card";
import ChipGroup from "~/components/ChipGroup";
import ReplyBadge from "~/containers/ReplyBadge";
import { getHandoverAssessments, isIncoming } from "~/domain/inbox";
import { getOpenNotification } from "~/domain/notifications";
import { canReply } from "~/domain/permissions";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useUser from "~/hooks/useUser";
import { joinParts } from "~/i18n/joinParts";
import { useTheme } from "~/theme";

import AssessmentBadges from "./AssessmentBadges";
import CardSummary from "./CardSummary";
import ReplyActions from "./ReplyActions";
import StatusAction from "./StatusAction";

function InboxCard({ record, showsIncident, showsFacility }) {
  const { t } = useTranslation("facilityInbox");
  const theme = useTheme();
  const user = useUser();
  const incident = useDirectoryStore((state) => state.incidents.find(({ id }) => id === record.incidentId));
  const { getFacilityName, getUnitName } = useDirectoryNames();

  const facilityName = getFacilityName(record.destinationFacilityId);
  const unitName = getUnitName(record.unitId);
  const notification = getOpenNotification(record);
  const isClosed = incident?.status === "closed";
  const openNotification = isIncoming(record) && !isClosed ? notification : undefined;
  const isReplyAllowed = canReply(user, record);

  return (
    <Card testID="inbox-card">
      <CardSummary
        record={record}
        notification={openNotification}
        contextText={joinParts(showsFacility && facilityName, showsIncident && incident?.name)}
      />
      <ChipGroup>
        <AssessmentBadges record={record} assessments={getHandoverAssessments(record, notification)} />
        {notification && notification.triage !== record.triage && (
          <Badge
            label={t("notifiedAs", { triage: t(`domain:triage.${notification.triage}`) })}
            colors={theme.triage[notification.triage]}
          />
        )}
        {unitName && <Badge label={unitName} />}
        {record.status === "awaiting_transport" && <Badge label={t("domain:status.awaiting_transport")} />}
        {isIncoming(record) && !notification && <Badge tone="warning" label={t("noNotification")} />}
        {openNotification && !isReplyAllowed && <ReplyBadge notification={openNotification} />}
        {isClosed && <Badge label={t("incidentClosed")} />}
      </ChipGroup>
      {openNotification && isReplyAllowed && <ReplyActions record={record} notification={openNotification} />}
      {!isIncoming(record) && !isClosed && <StatusAction record={record} />}
    </Card>
  );
}

export default memo(InboxCard);
