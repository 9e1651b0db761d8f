import { CAPACITY_CATEGORIES } from "~/domain/capacity";

import { formatElapsedTime } from "./formatTime";
import i18n from "./index";
import { joinParts } from "./joinParts";

/** Returns a text such as "2 of 3 immediate". */
export function formatCapacityUsage({ triage, load, limit }) {
  return i18n.t("capacity:usage", { load, limit, category: formatCategory(triage) });
}

/** Returns a text such as "3 immediate · 5 delayed · 10 minor". */
export function formatCapacityLimits(limits) {
  return joinParts(
    ...CAPACITY_CATEGORIES.map((triage) =>
      i18n.t("capacity:limit", { limit: limits[triage], category: formatCategory(triage) }),
    ),
  );
}

export function formatCapacityAge({ statedAt }, currentTime) {
  const duration = formatElapsedTime(statedAt, currentTime);
  return i18n.t(duration === i18n.t("duration.now") ? "capacity:age_now" : "capacity:age", { duration });
}

function formatCategory(triage) {
  return i18n.t(`capacity:category.${triage}`);
}
