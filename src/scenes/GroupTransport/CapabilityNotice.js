import { useTranslation } from "react-i18next";

import { getFacilityWarnings } from "~/domain/facilityChoice";
import useDirectoryStore from "~/hooks/useDirectoryStore";

import RecordsNotice from "./RecordsNotice";

/** Names those of `records` that cause a capability warning for `facilityId`. */
export default function CapabilityNotice({ facilityId, records }) {
  const { t } = useTranslation("groupTransport");
  const facility = useDirectoryStore((state) => state.facilities.find(({ id }) => id === facilityId));
  if (!facility) return null;

  const affectedRecords = records.filter((record) =>
    getFacilityWarnings(facility, [record]).some(({ capability }) => capability),
  );
  return (
    <RecordsNotice title={t("lacksCapability", { facility: facility.name })} records={affectedRecords} />
  );
}
