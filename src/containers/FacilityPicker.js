import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "~/components/Badge";
import ChoiceCard from "~/components/ChoiceCard";
import Notice from "~/components/Notice";
import { findCapacity, getExceededUsages, getRelevantUsages } from "~/domain/capacity";
import { getFacilityChoices } from "~/domain/facilityChoice";
import useCapacities from "~/hooks/useCapacities";
import useCurrentTime from "~/hooks/useCurrentTime";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import { formatCapacityAge, formatCapacityUsage } from "~/i18n/formatCapacity";
import { joinParts } from "~/i18n/joinParts";
import { useThemedStyles } from "~/theme";

import FacilityWarnings from "./FacilityWarnings";

// In a narrower window, "On diversion" beside a facility's name would break its words.
const MIN_INLINE_BADGE_WIDTH = 340;

/** Lists the facilities that `records` can go to. `value` is the id of the one that shows its warnings. */
export default function FacilityPicker({ records, incident, value, onChange }) {
  const { t } = useTranslation("notifyFacility");
  const styles = useThemedStyles(getStyles);
  const facilities = useDirectoryStore((state) => state.facilities);
  const capacities = useCapacities();
  const currentTime = useCurrentTime();
  const choices = getFacilityChoices({ facilities, incident, records });
  if (choices.length === 0) {
    return <Notice tone="warning" title={t("noFacilities.title")} message={t("noFacilities.message")} />;
  }

  return (
    <View role="radiogroup" aria-label={t("destination")} style={styles.list}>
      {choices.map((facility) => {
        const capabilities = facility.capabilities.map((capability) => t(`domain:capability.${capability}`));
        const capacity = findCapacity(capacities, facility.id);
        const { labelKey, tone } = getAvailability(facility, capacity, records);
        const availability = t(labelKey);
        const capacityLines = formatCapacityLines(capacity, records, currentTime);
        const isSelected = facility.id === value;
        return (
          <Fragment key={facility.id}>
            <ChoiceCard
              title={facility.name}
              lines={[joinParts(...capabilities), ...capacityLines]}
              label={[facility.name, ...capabilities, availability, ...capacityLines].join(", ")}
              trailing={<Badge label={availability} tone={tone} />}
              stacksBelowWidth={MIN_INLINE_BADGE_WIDTH}
              isSelected={isSelected}
              onPress={() => onChange(facility.id)}
            />
            {isSelected && <FacilityWarnings facility={facility} records={records} />}
          </Fragment>
        );
      })}
    </View>
  );
}

function getAvailability(facility, capacity, records) {
  if (facility.diversion) return { labelKey: "availability.onDiversion", tone: "warning" };
  if (capacity && getExceededUsages(capacity, records).length > 0) {
    return { labelKey: "capacity:noRoom", tone: "warning" };
  }
  return { labelKey: "availability.open", tone: "success" };
}

function formatCapacityLines(capacity, records, currentTime) {
  if (!capacity) return [];
  const usages = getRelevantUsages(capacity, records).map(formatCapacityUsage);
  return [joinParts(...usages), formatCapacityAge(capacity, currentTime)];
}

const getStyles = ({ spacing }) => ({
  list: { gap: spacing.sm },
});
