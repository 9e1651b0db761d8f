import { getReplyState } from "~/domain/notifications";
import i18n from "~/i18n";
import { formatClockTime, formatElapsedTime } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";

const t = i18n.getFixedT(null, "facilityReply");

/** Returns the Timeline steps of `notification`, from its sending to its outcome. */
export function buildReplySteps({
  notification,
  facilityName = t("unknownFacility"),
  unitName,
  currentTime,
}) {
  const { sentAt, sentByName, etaMinutes, deliveredAt } = notification;
  const sendingStep = {
    key: "sent",
    title: t(deliveredAt ? "step.sent" : "step.saved", { facility: facilityName }),
    detail: joinParts(
      formatClockTime(sentAt, currentTime),
      sentByName,
      unitName,
      t("step.eta", { count: etaMinutes }),
    ),
    state: "done",
  };
  const replySteps = Object.entries(getStepStates(notification, currentTime)).map(([key, state]) => ({
    key,
    title: t(key === "reply" ? "step.reply" : `domain:replyState.${key}`),
    detail: formatStepDetail(key, notification, currentTime),
    state,
  }));
  return [sendingStep, ...replySteps];
}

/** Returns the state of each step after the sending step, by step key and in display order. */
function getStepStates(notification, currentTime) {
  return {
    notSent: { notSent: "warning", reply: "upcoming" },
    pending: { pending: "current", reply: "upcoming" },
    noResponse: { pending: "done", noResponse: "warning" },
    confirmed: { pending: "done", confirmed: "done" },
    diverted: { pending: "done", diverted: "failed" },
    cancelled: { ...(notification.repliedAt && { confirmed: "done" }), cancelled: "failed" },
  }[getReplyState(notification, currentTime)];
}

function formatStepDetail(key, notification, currentTime) {
  const formatTime = (time) => time && formatClockTime(time, currentTime);
  switch (key) {
    case "notSent":
      return t("step.notSent");
    case "pending":
      return notification.deliveredAt && t("step.delivered", { time: formatTime(notification.deliveredAt) });
    case "noResponse":
      return t("step.unanswered", { duration: formatElapsedTime(notification.sentAt, currentTime) });
    case "confirmed":
    case "diverted":
      return joinParts(formatTime(notification.repliedAt), notification.repliedByName, notification.reply);
    case "cancelled":
      return joinParts(
        formatTime(notification.cancelledAt),
        t(`cancellationReason.${notification.cancellationReason}`),
      );
    default:
      return null;
  }
}
