import { getFocusedRouteNameFromRoute, useNavigationState, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getCountedRecords } from "~/domain/duplicates";
import useCurrentTime from "~/hooks/useCurrentTime";
import useRecordsStore from "~/hooks/useRecordsStore";
import { formatElapsedTime } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Returns the type of `incident` with its duration on the Summary tab, and with its record count on the others. */
export default function useIncidentSubtitle({ type, startedAt, closedAt }) {
  const { t } = useTranslation("recordList");
  const { key } = useRoute();
  const isSummaryFocused = useNavigationState(({ routes }) =>
    routes.some((route) => route.key === key && getFocusedRouteNameFromRoute(route) === "Summary"),
  );
  const recordCount = useRecordsStore((state) => getCountedRecords(state.recordsById).length);
  const loadState = useRecordsStore((state) => state.loadState);
  const currentTime = useCurrentTime();
  const typeText = t(`domain:incidentType.${type}`);

  if (isSummaryFocused) {
    return joinParts(typeText, formatDuration(new Date(closedAt ?? currentTime) - new Date(startedAt)));
  }
  return joinParts(
    typeText,
    loadState === "loading" && t("loading"),
    loadState === "ready" && t("recordCount", { count: recordCount }),
  );
}

/** Returns "43 min", "1 h 6 min" or "2 d", and at least "1 min". */
function formatDuration(durationMs) {
  const largestUnitText = formatElapsedTime(0, Math.max(durationMs, MINUTE_MS));
  const remainderMs = durationMs % HOUR_MS;
  const hasMinutes = durationMs > HOUR_MS && durationMs < 24 * HOUR_MS && remainderMs >= MINUTE_MS;
  return hasMinutes ? `${largestUnitText} ${formatElapsedTime(0, remainderMs)}` : largestUnitText;
}
