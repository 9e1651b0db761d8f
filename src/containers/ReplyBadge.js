import { useTranslation } from "react-i18next";

import Badge from "~/components/Badge";
import { getReplyState } from "~/domain/notifications";
import useCurrentTime from "~/hooks/useCurrentTime";

export const REPLY_TONES = {
  notSent: "warning",
  pending: "info",
  noResponse: "warning",
  confirmed: "success",
  diverted: "error",
  cancelled: "neutral",
};

export default function ReplyBadge({ notification }) {
  const { t } = useTranslation("domain");
  const replyState = getReplyState(notification, useCurrentTime());
  return <Badge label={t(`replyState.${replyState}`)} tone={REPLY_TONES[replyState]} />;
}
