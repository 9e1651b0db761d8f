import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import SectionHeader from "~/components/SectionHeader";
import { DATE_TIME_KEYBOARD_TYPE } from "~/containers/keyboardTypes";
import { useThemedStyles } from "~/theme";

import { FieldAccessContext } from "./FieldAccessContext";
import FormRow from "./FormRow";
import FormTextField from "./FormTextField";
import SexField from "./SexField";
import useOpenScanner from "./useOpenScanner";

// Fits a full date, and leaves two columns on a 320 dp screen.
const MIN_COLUMN_WIDTH = 136;

export default function IdentitySection() {
  const { t } = useTranslation("recordEditor");
  const styles = useThemedStyles(getStyles);
  const { visibleFields, editableFields } = useContext(FieldAccessContext);
  const openScanner = useOpenScanner();
  const isVisible = (fieldName) => visibleFields.includes(fieldName);
  const canScanLicence = isVisible("dob") && editableFields.includes("dob");
  return (
    <>
      <View style={canScanLicence && styles.headerWithButton}>
        <SectionHeader title={t("section.identity")}>
          {canScanLicence && (
            <Button
              label={t("scanLicence")}
              icon="card-account-details-outline"
              variant="text"
              isCompact
              onPress={() => openScanner("licence")}
            />
          )}
        </SectionHeader>
      </View>
      <FormRow inputNames={["firstName", "lastName"]} minColumnWidth={MIN_COLUMN_WIDTH}>
        <FormTextField name="firstName" autoCapitalize="words" />
        {isVisible("lastName") && <FormTextField name="lastName" autoCapitalize="words" />}
      </FormRow>
      {(isVisible("dob") || isVisible("sex")) && (
        <FormRow inputNames={["dob"]} minColumnWidth={MIN_COLUMN_WIDTH}>
          {isVisible("dob") && (
            <FormTextField
              name="dob"
              keyboardType={DATE_TIME_KEYBOARD_TYPE}
              placeholder={t("dobPlaceholder")}
            />
          )}
          {isVisible("sex") && <SexField />}
        </FormRow>
      )}
      {isVisible("estimatedAge") && (
        <FormRow inputNames={["estimatedAge"]}>
          <FormTextField
            name="estimatedAge"
            keyboardType="number-pad"
            placeholder={t("estimatedAgePlaceholder")}
          />
        </FormRow>
      )}
    </>
  );
}

const getStyles = ({ spacing }) => ({
  // The button's touch target would otherwise space this header further from its fields than the others.
  headerWithButton: { marginVertical: -spacing.sm },
});
