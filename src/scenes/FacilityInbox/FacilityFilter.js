import { useTranslation } from "react-i18next";
import { View } from "react-native";

import SelectField from "~/components/SelectField";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useOpenIncident from "~/hooks/useOpenIncident";
import { useThemedStyles } from "~/theme";

import { ALL_FACILITIES } from "./useInbox";

export default function FacilityFilter({ value, onChange }) {
  const { t } = useTranslation("facilityInbox");
  const styles = useThemedStyles(getStyles);
  const incident = useOpenIncident();
  const facilityOptions = useDirectoryStore((state) => state.facilities)
    .filter(({ organisationId }) => incident.participantIds.includes(organisationId))
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <View style={styles.filter}>
      <SelectField
        label={t("facility")}
        options={[{ value: ALL_FACILITIES, label: t("allFacilities") }, ...facilityOptions]}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const getStyles = ({ colors, spacing }) => ({
  filter: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, backgroundColor: colors.surface },
});
