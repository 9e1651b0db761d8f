import { useTranslation } from "react-i18next";

import Button from "~/components/Button";

export default function ScanToggle({ isScanning, onChange }) {
  const { t } = useTranslation("groupTransport");
  return (
    <Button
      variant="tonal"
      isCompact
      icon={isScanning ? "format-list-checks" : "barcode-scan"}
      label={t(isScanning ? "showList" : "scanTags")}
      onPress={() => onChange(!isScanning)}
    />
  );
}
