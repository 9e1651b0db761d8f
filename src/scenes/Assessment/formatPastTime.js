import moment from "moment";

import i18n from "~/i18n";
import { formatElapsedTime } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";

const t = i18n.getFixedT(null, "assessment", "time");

/** Counts calendar days, so 23:50 is one day before 00:10. */
export function getDaysAgo(time, currentTime) {
  return moment(currentTime).startOf("day").diff(moment(time).startOf("day"), "days");
}

/** Returns "Today", "Yesterday" or a date such as "Thu, Jan 7". */
export function formatDay(time, currentTime) {
  return [t("today"), t("yesterday")][getDaysAgo(time, currentTime)] ?? moment(time).format("ddd, MMM D");
}

/** Returns "Now" or an age such as "2 h ago". */
export function formatTimeAgo(time, currentTime) {
  const isNow = moment(currentTime).diff(time, "minutes") < 1;
  return isNow ? t("now") : t("ago", { duration: formatElapsedTime(time, currentTime) });
}

/** Returns a text such as "Today 19:10 · 2 h ago". */
export function formatPastTime(time, currentTime) {
  const clockTime = `${formatDay(time, currentTime)} ${moment(time).format("HH:mm")}`;
  return joinParts(clockTime, formatTimeAgo(time, currentTime));
}
