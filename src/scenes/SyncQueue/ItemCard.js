import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import Row from "~/components/Row";
import Text from "~/components/Text";
import { getEditableFields } from "~/domain/permissions";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useOpenIncident from "~/hooks/useOpenIncident";
import useRecord from "~/hooks/useRecord";
import useSelectIncident from "~/hooks/useSelectIncident";
import useUser from "~/hooks/useUser";
import { formatErrorCode } from "~/i18n/formatErrorCode";
import { hasItemType, isItemCorrupt } from "~/sync/outbox/items";
import { RECORD_UPSERT } from "~/sync/outbox/upserts";

import ItemSummary from "./ItemSummary";

export default function ItemCard({ item, onRetry, onDiscard }) {
  const { t } = useTranslation("syncQueue");
  const navigation = useNavigation();
  const selectIncident = useSelectIncident();
  const user = useUser();
  const openIncident = useOpenIncident();
  const { incidentId, recordId, lastError } = item;
  // Only the open incident's records are loaded, so editing any other needs a change of incident first.
  const record = useRecord(recordId);
  const isIncidentListed = useDirectoryStore((state) => state.incidents.some(({ id }) => id === incidentId));

  const isConflict = item.state === "conflict";
  const isDataLost = isItemCorrupt(item) || lastError === "photo_missing";
  const canRetry = !isConflict && item.state !== "waiting" && !isDataLost;
  const isRecordUpsert = hasItemType(item, RECORD_UPSERT);
  const canSwitchIncident = isRecordUpsert && isIncidentListed && incidentId !== openIncident?.id;
  const canEdit =
    isRecordUpsert &&
    !isConflict &&
    record !== undefined &&
    openIncident?.status === "active" &&
    getEditableFields(user, record).length > 0;

  return (
    <Card testID="outbox-item">
      <ItemSummary item={item} />
      {lastError && (
        <Text variant="secondary" color={lastError === "network" ? "muted" : "error"}>
          {formatErrorCode(lastError, item.entity)}
        </Text>
      )}
      {isConflict && record && (
        <Button
          isCompact
          label={t("conflict:title")}
          onPress={() => navigation.navigate("Conflict", { recordId })}
        />
      )}
      {canSwitchIncident && (
        <Button
          variant="tonal"
          isCompact
          label={t("openIncident")}
          onPress={() => selectIncident(incidentId)}
        />
      )}
      <Row>
        {canRetry && <Button variant="tonal" isCompact label={t("common:retry")} onPress={onRetry} />}
        {canEdit && (
          <Button
            variant="tonal"
            isCompact
            label={t("common:edit")}
            onPress={() => navigation.navigate("RecordEditor", { recordId })}
          />
        )}
        <Button variant="danger" isCompact label={t("discard.action")} onPress={onDiscard} />
      </Row>
    </Card>
  );
}
