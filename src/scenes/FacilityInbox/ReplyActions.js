import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Row from "~/components/Row";
import Text from "~/components/Text";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import SyncIcon from "~/containers/SyncIcon";
import useCurrentTime from "~/hooks/useCurrentTime";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import { formatClockTime } from "~/i18n/formatTime";
import { useThemedStyles } from "~/theme";

import ReasonButton from "./ReasonButton";

/** The confirmation replaces its button in the same column, so that a double tap cannot reach Divert. */
export default function ReplyActions({ record, notification }) {
  const { t } = useTranslation("facilityInbox");
  const styles = useThemedStyles(getStyles);
  const currentTime = useCurrentTime();
  const replyToNotification = useRecordsStore((state) => state.replyToNotification);
  const { runSave, saveError } = useSaveAction();
  const sendReply = (fields) => replyToNotification(record.id, notification.id, fields);

  return (
    <>
      <SaveErrorNotice error={saveError} />
      <Row>
        <ReasonButton
          keyPrefix="divert"
          record={record}
          choices={t("divert.reasons", { returnObjects: true }).map((label) => ({ value: label, label }))}
          onSave={(reason) => sendReply({ status: "diverted", reply: reason })}
        />
        {notification.status === "pending" ? (
          <Button
            isCompact
            icon="check"
            label={t("confirm")}
            onPress={() => runSave(() => sendReply({ status: "confirmed" }))}
          />
        ) : (
          <View style={styles.confirmation}>
            <Text variant="label" color="success" align="center" style={styles.confirmationText}>
              {t("confirmedAt", { time: formatClockTime(notification.repliedAt, currentTime) })}
            </Text>
            {record.syncState !== "synced" && <SyncIcon syncState={record.syncState} />}
          </View>
        )}
      </Row>
    </>
  );
}

const getStyles = ({ radii, spacing, targetSizes, tones }) => ({
  confirmation: {
    minHeight: targetSizes.control,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: tones.success.fill,
  },
  confirmationText: { flex: 1 },
});
