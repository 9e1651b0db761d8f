import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import Button from "~/components/Button";
import FieldButton from "~/components/FieldButton";
import useOwner from "~/hooks/useOwner";
import { formatOwner } from "~/i18n/formatRecord";

import useInput from "./useInput";

export default function OwnerSection() {
  const { t } = useTranslation("belongings", { keyPrefix: "owner" });
  const navigation = useNavigation();
  const recordId = useRoute().params?.recordId;
  const { label, value: ownerId, isReadOnly, onChange } = useInput("ownerId");
  const owner = useOwner(ownerId);

  function openScanner() {
    Keyboard.dismiss();
    navigation.navigate("OwnerScanner", { recordId, isDraft: true });
  }

  const scanProps = { icon: "barcode-scan", disabled: isReadOnly, onPress: openScanner };
  if (!ownerId) return <Button label={t("scan")} variant="tonal" isCompact {...scanProps} />;

  return (
    <>
      <FieldButton label={label} text={formatOwner(owner)} {...scanProps} />
      {!isReadOnly && (
        <Button
          label={t("unlinkOwner")}
          icon="link-off"
          variant="text"
          isCompact
          onPress={() => onChange(null)}
        />
      )}
    </>
  );
}
