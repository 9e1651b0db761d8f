import { useTranslation } from "react-i18next";

import SectionHeader from "~/components/SectionHeader";
import { useThemedStyles } from "~/theme";

import FormRow from "./FormRow";
import FormTextField from "./FormTextField";

export default function DetailsSection() {
  const { t } = useTranslation("recordEditor");
  const styles = useThemedStyles(getStyles);
  return (
    <>
      <SectionHeader title={t("section.details")} />
      <FormRow inputNames={["chiefComplaint"]}>
        <FormTextField name="chiefComplaint" />
      </FormRow>
      <FormRow inputNames={["address"]}>
        <FormTextField name="address" autoCapitalize="words" />
      </FormRow>
      <FormRow inputNames={["notes"]}>
        <FormTextField name="notes" multiline contentStyle={styles.notes} />
      </FormRow>
    </>
  );
}

const getStyles = ({ spacing, targetSizes }) => ({
  // A margin replaces the padding, so that scrolled text does not overlap the label.
  notes: { minHeight: 2 * targetSizes.primary, marginVertical: spacing.md, paddingTop: 0, paddingBottom: 0 },
});
