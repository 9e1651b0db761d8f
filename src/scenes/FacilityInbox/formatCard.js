import { getAge } from "~/domain/dateOfBirth";
import { getSectionEntryTime } from "~/domain/inbox";
import { getDueTime } from "~/domain/notifications";
import i18n from "~/i18n";
import { formatAge, formatRecordName, getDisplayTag } from "~/i18n/formatRecord";
import { formatClockTime, formatElapsedTime } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";

const MINUTE_MS = 60_000;

const t = i18n.getFixedT(null, "facilityInbox");

/** Returns the tag, or else the name, with the sex and age, as in "T-1012 · F 67". */
export function formatCardTitle(record, currentTime) {
  const sexText = record.sex !== "unknown" && t(`sexShort.${record.sex}`);
  const age = record.dob && getAge(record.dob, currentTime);
  const isUnitImplied = sexText && age?.unit === "years";
  const ageText = isUnitImplied ? age.value : formatAge(record, currentTime);
  return joinParts(
    getDisplayTag(record) ?? formatRecordName(record),
    [sexText, ageText].filter(Boolean).join(" "),
  );
}

/** Returns the large `value`, its `caption` and the `spokenText` of the countdown to the due time. */
export function formatCountdown(notification, currentTime) {
  const dueTime = getDueTime(notification);
  // `currentTime` advances in ticks, so it can precede `sentAt`.
  const minutes = Math.min(Math.ceil((dueTime - currentTime) / MINUTE_MS), notification.etaMinutes);
  if (minutes > 0) {
    return { value: minutes, caption: t("due.upcomingCaption"), spokenText: t("due.upcoming", { minutes }) };
  }
  if (minutes === 0) {
    return { value: t("due.nowValue"), caption: t("due.nowCaption"), spokenText: t("due.now") };
  }
  const duration = formatElapsedTime(dueTime, currentTime);
  return {
    value: duration,
    caption: t("due.overdueCaption"),
    spokenText: t("due.overdue", { duration }),
    isOverdue: true,
  };
}

/** Returns the time of the arrival or the reception, in the shape of formatCountdown's result. */
export function formatStatusTime(record, currentTime) {
  const value = formatClockTime(getSectionEntryTime(record), currentTime);
  const caption = t(`domain:status.${record.status}`);
  return { value, caption, spokenText: `${caption} ${value}` };
}
