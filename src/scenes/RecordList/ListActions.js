import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import { useThemedStyles } from "~/theme";

export default function ListActions({ canCreate }) {
  const { t } = useTranslation("recordList");
  const styles = useThemedStyles(getStyles);
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Button
        icon="barcode-scan"
        label={t("scan")}
        style={styles.scan}
        onPress={() => navigation.navigate("Scanner")}
      />
      {canCreate && (
        <Button
          icon="plus"
          label={t("newRecord")}
          variant="tonal"
          isIconOnly
          style={styles.create}
          onPress={() => navigation.navigate("RecordEditor")}
        />
      )}
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  row: { flexDirection: "row", gap: spacing.sm },
  scan: { flex: 1 },
  create: { paddingHorizontal: spacing.xl },
});
