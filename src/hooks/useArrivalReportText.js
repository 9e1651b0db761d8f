import { useTranslation } from "react-i18next";

import { formatClockTime } from "~/i18n/formatTime";

import useCurrentTime from "./useCurrentTime";
import useDirectoryNames from "./useDirectoryNames";

/** Returns the name of the report's `facility`, and its `authorship`, as in "Reported 21:04 by N. Farouk". */
export default function useArrivalReportText({ facilityId, reportedAt, reportedByName }) {
  const { t } = useTranslation("arrivals");
  const currentTime = useCurrentTime();
  const { getFacilityName } = useDirectoryNames();
  return {
    facility: getFacilityName(facilityId) ?? t("unknownFacility"),
    authorship: t("reportedBy", { time: formatClockTime(reportedAt, currentTime), name: reportedByName }),
  };
}
