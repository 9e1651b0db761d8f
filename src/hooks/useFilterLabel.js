import { useTranslation } from "react-i18next";

import useDirectoryNames from "./useDirectoryNames";

/** Returns `getFilterLabel(field, value)`, the text that users see for one value of a record filter. */
export default function useFilterLabel() {
  const { t } = useTranslation("recordList");
  const { getFacilityName } = useDirectoryNames();

  return function getFilterLabel(field, value) {
    if (field !== "destinationFacilityId") return t(`domain:${field}.${value}`);
    return getFacilityName(value) ?? t("filters.unknownFacility");
  };
}
