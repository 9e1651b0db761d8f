import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import Text from "~/components/Text";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import SyncIcon from "~/containers/SyncIcon";
import TriageSelector from "~/containers/TriageSelector";
import { getFullName, getVisibleFields } from "~/domain/recordFields";
import useCurrentTime from "~/hooks/useCurrentTime";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import { formatAge, formatRecordName } from "~/i18n/formatRecord";
import { joinParts } from "~/i18n/joinParts";
import { useThemedStyles } from "~/theme";

export default function IdentityCard({ record, canChangeTriage, isIncidentActive }) {
  const { t } = useTranslation("domain");
  const styles = useThemedStyles(getStyles);
  const currentTime = useCurrentTime();
  const updateRecord = useRecordsStore((state) => state.updateRecord);
  const { runSave, saveError } = useSaveAction();
  const { kind, sex, chiefComplaint } = record;

  function changeTriage(triage) {
    if (triage !== record.triage) runSave(() => updateRecord(record, { triage }));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="headline" color={getFullName(record) ? "text" : "muted"}>
            {formatRecordName(record)}
          </Text>
          <Text variant="secondary" color="muted">
            {joinParts(
              t(`kind.${kind}`),
              sex !== "unknown" && t(`sex.${sex}`),
              formatAge(record, currentTime),
            )}
          </Text>
        </View>
        <SyncIcon syncState={record.syncState} />
      </View>
      {chiefComplaint ? (
        <Text aria-label={`${t("field.chiefComplaint", { context: kind })}: ${chiefComplaint}`}>
          {chiefComplaint}
        </Text>
      ) : null}
      {getVisibleFields(record).includes("triage") && (
        <>
          <TriageSelector value={record.triage} onChange={changeTriage} disabled={!canChangeTriage} />
          {isIncidentActive && !canChangeTriage && (
            <Text variant="secondary" color="muted">
              {t("recordDetail:triageReadOnly")}
            </Text>
          )}
        </>
      )}
      <SaveErrorNotice error={saveError} />
    </Card>
  );
}

const getStyles = ({ spacing }) => ({
  card: { paddingBottom: spacing.lg },
  header: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  titles: { flex: 1 },
});
