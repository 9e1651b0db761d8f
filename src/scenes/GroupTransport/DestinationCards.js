import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import IconTile from "~/components/IconTile";
import SummaryRow from "~/components/SummaryRow";
import FacilityWarnings from "~/containers/FacilityWarnings";
import { PEOPLE_KINDS } from "~/domain/incidentSummary";
import { sortRecords } from "~/domain/recordQuery";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import { joinParts } from "~/i18n/joinParts";

import CapabilityNotice from "./CapabilityNotice";
import { groupItems } from "./groupItems";

/** Summarises `records` for each destination: their units, and their count by triage category or kind. */
export default function DestinationCards({ records, hasWarnings = false }) {
  const { t } = useTranslation("groupTransport");
  const facilities = useDirectoryStore((state) => state.facilities);
  const { getUnitName } = useDirectoryNames();

  const getUnitLabel = ({ unitId }) => getUnitName(unitId) ?? t("noUnit");
  const getCategoryLabel = ({ kind, triage }) =>
    t(PEOPLE_KINDS.includes(kind) ? `domain:triage.${triage}` : `domain:kind.${kind}`);
  const formatCounts = (members, getLabel) =>
    joinParts(
      ...groupItems(members, getLabel).map(([label, { length }]) =>
        t("labelWithCount", { label, count: length }),
      ),
    );

  return groupItems(sortRecords(records), (record) => record.destinationFacilityId).map(
    ([facilityId, members]) => {
      const facility = facilities.find(({ id }) => id === facilityId);
      const fallbackKey = facilityId
        ? "recordStatus:unknownFacility"
        : "recordStatus:crewStep.needsDestination";
      return (
        <Fragment key={facilityId}>
          <Card>
            <SummaryRow
              leading={<IconTile icon="hospital-building" />}
              title={facility?.name ?? t(fallbackKey)}
              lines={[formatCounts(members, getCategoryLabel), formatCounts(members, getUnitLabel)]}
            />
          </Card>
          {hasWarnings && facility && <FacilityWarnings facility={facility} records={members} />}
          {hasWarnings && <CapabilityNotice facilityId={facilityId} records={members} />}
        </Fragment>
      );
    },
  );
}
