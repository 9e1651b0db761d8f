import { useTranslation } from "react-i18next";

import { getDueTime } from "~/domain/notifications";
import { getEffectiveStatusEvents } from "~/domain/status";
import { getCurrentNotification } from "~/domain/transportProgress";
import { formatDisposition } from "~/i18n/formatDisposition";
import { formatClockTime } from "~/i18n/formatTime";
import { joinParts } from "~/i18n/joinParts";

import useCurrentTime from "./useCurrentTime";
import useDirectoryNames from "./useDirectoryNames";

/** Returns the unit and due time of `record`, as in "Medic 12 · due 21:22", or its disposition. */
export default function useTransportText(record) {
  const { t } = useTranslation("recordStatus");
  const currentTime = useCurrentTime();
  const { getUnitName } = useDirectoryNames();
  const disposition = getEffectiveStatusEvents(record).at(-1)?.disposition;
  if (disposition) return formatDisposition(disposition);

  const unitText =
    getUnitName(record.unitId) ??
    t(record.unitId ? "recordDetail:unit.unknown" : "recordDetail:unit.unassigned");
  const notification = getCurrentNotification(record);
  if (!notification || notification.status === "diverted") return unitText;

  const dueTime = getDueTime(notification);
  const time = formatClockTime(dueTime, currentTime);
  return joinParts(unitText, t(dueTime < currentTime ? "overdue" : "due", { time }));
}
