import { useTranslation } from "react-i18next";

import useDirectoryStore from "./useDirectoryStore";

/** Returns the status of `record` with its destination, as in "In transport to Mercy General". */
export default function useStatusText({ status, destinationFacilityId }) {
  const { t } = useTranslation("recordList");
  const facility = useDirectoryStore(
    (state) => state.facilities.find(({ id }) => id === destinationFacilityId)?.name,
  );
  const statusLabel = t(`domain:status.${status}`);
  return facility ? t("statusWithFacility", { context: status, status: statusLabel, facility }) : statusLabel;
}
