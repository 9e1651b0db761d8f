import { useTranslation } from "react-i18next";

import { isDischargedDuplicate } from "~/domain/status";

import useDirectoryStore from "./useDirectoryStore";

/** Returns the status of `record` with its destination, as in "In transport to Mercy General". */
export default function useStatusText(record) {
  const { status, destinationFacilityId } = record;
  const { t } = useTranslation("recordList");
  const facility = useDirectoryStore(
    (state) => state.facilities.find(({ id }) => id === destinationFacilityId)?.name,
  );
  if (isDischargedDuplicate(record)) return t("recordStatus:mergedDuplicate");
  if (status === "discharged" && !destinationFacilityId) return t("recordStatus:dischargedOnSite");

  const statusLabel = t(`domain:status.${status}`);
  return facility ? t("statusWithFacility", { context: status, status: statusLabel, facility }) : statusLabel;
}
