import moment from "moment";

const CLOCK_TIME_PATTERN = /^(\d{1,2})(?:[:. ]?([0-5]\d))?\s*(?:([ap])\.?(?:m\.?)?)?$/;

/**
 * Parses a local time such as "1910", "19:10" or "7:10 pm" on the day `daysAgo` before `currentTime`.
 *
 * @returns {{time?: string, error?: "invalid" | "future"}} `time` is an ISO timestamp.
 */
export function parsePastTime(text, daysAgo, currentTime) {
  const clockTime = parseClockTime(text);
  if (!clockTime) return { error: "invalid" };

  const time = moment(currentTime).subtract(daysAgo, "days").set(clockTime).startOf("minute");
  return time.isAfter(currentTime) ? { error: "future" } : { time: time.toISOString() };
}

function parseClockTime(text) {
  const [, hourText, minuteText, meridiem] = CLOCK_TIME_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  // A bare "19" may be an unfinished "1910".
  if (!minuteText && !meridiem) return null;

  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (!meridiem) return hour <= 23 ? { hour, minute } : null;
  if (hour < 1 || hour > 12) return null;
  return { hour: (hour % 12) + (meridiem === "p" ? 12 : 0), minute };
}
