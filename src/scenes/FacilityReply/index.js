import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import ScrollPage from "~/components/ScrollPage";
import SectionHeader from "~/components/SectionHeader";
import Text from "~/components/Text";
import MissingRecordScreen from "~/containers/MissingRecordScreen";
import Screen from "~/containers/Screen";
import SyncBanner from "~/containers/SyncBanner";
import { PRE_ARRIVAL_STATUSES } from "~/domain/enums";
import { getLatestNotification, getReplyState, needsDestination } from "~/domain/notifications";
import { canNotify } from "~/domain/permissions";
import useCurrentTime from "~/hooks/useCurrentTime";
import useFocusPolling from "~/hooks/useFocusPolling";
import useInboxStore from "~/hooks/useInboxStore";
import useKeepAwake from "~/hooks/useKeepAwake";
import useOpenIncident from "~/hooks/useOpenIncident";
import usePullToRefresh from "~/hooks/usePullToRefresh";
import useRecord from "~/hooks/useRecord";
import useUser from "~/hooks/useUser";
import { formatRecordTitle } from "~/i18n/formatRecord";

import ReplyActions from "./ReplyActions";
import ReplyHeadline from "./ReplyHeadline";
import ReplyTimeline from "./ReplyTimeline";

export default function FacilityReply({ route }) {
  const { recordId } = route.params;
  const { t } = useTranslation("facilityReply");
  const user = useUser();
  const incident = useOpenIncident();
  const record = useRecord(recordId);
  const currentTime = useCurrentTime();
  const refreshNotifications = useInboxStore((state) => state.refreshNotifications);
  const refreshReplies = useCallback(() => refreshNotifications(recordId), [refreshNotifications, recordId]);
  const refreshControl = usePullToRefresh(refreshReplies);
  const notification = record && getLatestNotification(record);
  useFocusPolling(refreshReplies);
  useKeepAwake(notification?.status === "pending" && PRE_ARRIVAL_STATUSES.includes(record.status));
  if (!record) return <MissingRecordScreen />;

  const replyState = notification && getReplyState(notification, currentTime);
  const earlierNotifications = record.notifications.filter(({ id }) => id !== notification?.id).reverse();
  const canSend = incident?.status === "active" && canNotify(user, record);

  return (
    <Screen
      title={t("title")}
      subtitle={formatRecordTitle(record)}
      footer={canSend && <ReplyActions record={record} notification={notification} replyState={replyState} />}
    >
      <SyncBanner />
      <ScrollPage refreshControl={refreshControl}>
        {notification ? (
          <>
            <ReplyHeadline notification={notification} replyState={replyState} />
            <ReplyTimeline notification={notification} />
          </>
        ) : (
          <EmptyState icon="hospital-building" title={t("empty.title")} message={t("empty.message")} />
        )}
        {needsDestination(record) && (
          <Text variant="secondary" color="muted" align="center">
            {t("needsDestination", { context: record.kind })}
          </Text>
        )}
        {earlierNotifications.length > 0 && <SectionHeader title={t("earlier")} />}
        {earlierNotifications.map((earlierNotification) => (
          <ReplyTimeline key={earlierNotification.id} notification={earlierNotification} />
        ))}
      </ScrollPage>
    </Screen>
  );
}
