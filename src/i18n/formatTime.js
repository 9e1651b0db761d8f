import moment from "moment";

import i18n from "./index";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Returns a 24-hour time, with the weekday or the date if `time` is not on the day of `currentTime`. */
export function formatClockTime(time, currentTime) {
  const value = moment(time);
  if (value.isSame(currentTime, "day")) return value.format("HH:mm");
  const isWithinWeek = Math.abs(value.diff(currentTime, "days")) < 6;
  return value.format(isWithinWeek ? "ddd HH:mm" : "MMM D, HH:mm");
}

/** Returns `durationMs` in its largest whole unit: "now", "5 min", "2 h" or "3 d". */
export function formatDuration(durationMs) {
  const duration = moment.duration(durationMs);
  const unit = ["days", "hours", "minutes"].find((candidate) => duration.as(candidate) >= 1);
  return unit ? i18n.t(`duration.${unit}`, { count: Math.floor(duration.as(unit)) }) : i18n.t("duration.now");
}

/** Returns "43 min", "1 h 6 min" or "2 d", and at least "1 min". */
export function formatDurationWithMinutes(durationMs) {
  const largestUnitText = formatDuration(Math.max(durationMs, MINUTE_MS));
  const remainderMs = durationMs % HOUR_MS;
  const hasMinutes = durationMs > HOUR_MS && durationMs < 24 * HOUR_MS && remainderMs >= MINUTE_MS;
  return hasMinutes ? `${largestUnitText} ${formatDuration(remainderMs)}` : largestUnitText;
}

export function formatElapsedTime(time, currentTime) {
  return formatDuration(moment(currentTime).diff(time));
}
