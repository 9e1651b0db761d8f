import { useTranslation } from "react-i18next";

import useDirectoryNames from "~/hooks/useDirectoryNames";
import { formatCapacityLimits } from "~/i18n/formatCapacity";
import { formatDisposition } from "~/i18n/formatDisposition";
import { joinParts } from "~/i18n/joinParts";
import { isItemCorrupt } from "~/sync/outbox/items";

/** Returns the line that describes the outbox item's payload, or null if it has none. */
export default function useItemDetail(item) {
  const { t } = useTranslation("domain");
  const { getFacilityName } = useDirectoryNames();

  if (isItemCorrupt(item)) return null;

  const { entity, payload } = item;
  switch (entity) {
    case "assessment":
      return t(`assessment:type.${payload.type}`);
    case "photo":
      return payload.caption;
    case "statusEvent":
      return joinParts(t(`status.${payload.to}`), formatDisposition(payload.disposition));
    case "notification":
      return getFacilityName(payload.facilityId);
    case "reply":
      return joinParts(t(`replyState.${payload.status}`), payload.reply);
    case "capacity":
      return formatCapacityLimits(payload);
    case "arrivalReport":
      return payload.tagNumber;
    case "arrivalResolution":
      return joinParts(payload.tagNumber, t(`syncQueue:resolution.${payload.status}`));
    default:
      return null;
  }
}
