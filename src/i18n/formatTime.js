import moment from "moment";

import i18n from "./index";

/** Returns a 24-hour time, with the weekday or the date if `time` is not on the day of `currentTime`. */
export function formatClockTime(time, currentTime) {
  const value = moment(time);
  if (value.isSame(currentTime, "day")) return value.format("HH:mm");
  const isWithinWeek = Math.abs(value.diff(currentTime, "days")) < 6;
  return value.format(isWithinWeek ? "ddd HH:mm" : "MMM D, HH:mm");
}

/** Returns the time elapsed since `time` in its largest whole unit: "now", "5 min", "2 h" or "3 d". */
export function formatElapsedTime(time, currentTime) {
  const elapsed = moment.duration(moment(currentTime).diff(time));
  const unit = ["days", "hours", "minutes"].find((candidate) => elapsed.as(candidate) >= 1);
  return unit ? i18n.t(`duration.${unit}`, { count: Math.floor(elapsed.as(unit)) }) : i18n.t("duration.now");
}
