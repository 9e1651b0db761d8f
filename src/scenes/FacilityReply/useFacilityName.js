import { useTranslation } from "react-i18next";

import useDirectoryStore from "~/hooks/useDirectoryStore";

export default function useFacilityName(facilityId) {
  const { t } = useTranslation("facilityReply");
  const facility = useDirectoryStore((state) => state.facilities.find(({ id }) => id === facilityId));
  return facility?.name ?? t("unknownFacility");
}
