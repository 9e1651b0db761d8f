import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import Timeline from "~/components/Timeline";
import { getEffectiveStatusEvents } from "~/domain/status";
import { getHistoryEntries, getUpcomingStatuses } from "~/domain/transportProgress";
import useCurrentTime from "~/hooks/useCurrentTime";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import { formatDisposition } from "~/i18n/formatDisposition";
import { formatClockTime } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";

export default function HistoryCard({ record }) {
  const { t } = useTranslation("recordStatus");
  const currentTime = useCurrentTime();
  const { getFacilityName, getUnitName } = useDirectoryNames();
  // Creating a record logs no status event.
  const creation = { id: record.id, to: "registered", at: record.createdAt, byName: record.createdByName };
  const currentEvent = getEffectiveStatusEvents(record).at(-1) ?? creation;

  function createEventStep(event) {
    const status = t(`domain:status.${event.to}`);
    const facility = event.to === "arrived" && getFacilityName(event.facilityId);
    return {
      key: event.id,
      title: facility ? t("recordList:statusWithFacility", { status, facility }) : status,
      detail: joinParts(
        formatClockTime(event.at, currentTime),
        event.byName,
        getUnitName(event.unitId),
        event.disposition && formatDisposition(event.disposition),
      ),
      state: event === currentEvent && event.to !== "discharged" ? "current" : "done",
      ...(event.voidedAt && { state: "voided", note: formatCorrection(event) }),
    };
  }

  function formatCorrection({ voidedAt, voidedByName, voidReason }) {
    return t("correctedBy", {
      name: voidedByName,
      time: formatClockTime(voidedAt, currentTime),
      reason: voidReason,
    });
  }

  function createDiversionStep({ id, facilityId, repliedAt, repliedByName, reply }) {
    return {
      key: `diversion-${id}`,
      title: t("divertedBy", { facility: getFacilityName(facilityId) ?? t("unknownFacility") }),
      detail: joinParts(formatClockTime(repliedAt, currentTime), repliedByName, reply),
      state: "failed",
    };
  }

  const pastSteps = getHistoryEntries(record).map(({ event, diversion }) =>
    event ? createEventStep(event) : createDiversionStep(diversion),
  );
  const upcomingSteps = getUpcomingStatuses(record).map((status) => ({
    key: status,
    title: t(`domain:status.${status}`),
    state: "upcoming",
  }));

  return (
    <Card>
      <Timeline steps={[createEventStep(creation), ...pastSteps, ...upcomingSteps]} />
    </Card>
  );
}
