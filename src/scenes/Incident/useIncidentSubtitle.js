import { getFocusedRouteNameFromRoute, useNavigationState, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getCountedRecords } from "~/domain/duplicates";
import useCurrentTime from "~/hooks/useCurrentTime";
import useRecordsStore from "~/hooks/useRecordsStore";
import { formatDurationWithMinutes } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";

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
    const durationMs = new Date(closedAt ?? currentTime) - new Date(startedAt);
    return joinParts(typeText, formatDurationWithMinutes(durationMs));
  }
  return joinParts(
    typeText,
    loadState === "loading" && t("loading"),
    loadState === "ready" && t("recordCount", { count: recordCount }),
  );
}
