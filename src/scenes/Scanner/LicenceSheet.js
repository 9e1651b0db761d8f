import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ConfirmSheet from "~/components/ConfirmSheet";
import Text from "~/components/Text";
import { formatDateOfBirth } from "~/domain/dateOfBirth";

const FIELD_NAMES = ["firstName", "lastName", "dob", "sex", "address"];

/** Lists the scanned `fields`, each with the value of `currentFields` that it would replace. */
export default function LicenceSheet({ fields, currentFields = {}, onConfirm, onCancel }) {
  const { t } = useTranslation("scanner");
  const isFocused = useIsFocused();

  function formatValue(name, value) {
    if (!value || value === "unknown") return null;
    if (name === "dob") return formatDateOfBirth(value);
    return name === "sex" ? t(`domain:sex.${value}`) : value;
  }

  return (
    <ConfirmSheet
      isVisible={isFocused}
      title={t("licence.title")}
      message={t("licence.message")}
      confirmLabel={t("licence.confirm")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {FIELD_NAMES.map((name) => {
        const scannedText = formatValue(name, fields[name]);
        const currentText = formatValue(name, currentFields[name]);
        return (
          <View key={name} accessible>
            <Text variant="secondary" color="muted">
              {t(`domain:field.${name}`)}
            </Text>
            {scannedText ? (
              <Text weight="bold">{scannedText}</Text>
            ) : (
              <Text color="muted">{t("licence.absent")}</Text>
            )}
            {scannedText && currentText && scannedText !== currentText && (
              <Text variant="secondary" color="warning">
                {t("licence.replaces", { value: currentText })}
              </Text>
            )}
          </View>
        );
      })}
    </ConfirmSheet>
  );
}
