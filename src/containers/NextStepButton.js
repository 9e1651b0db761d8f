import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import { needsDestination } from "~/domain/notifications";
import { isAssignedCrew } from "~/domain/permissions";
import { getUpcomingStatuses, isEnRoute } from "~/domain/transportProgress";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useTransportStep from "~/hooks/useTransportStep";
import { formatRecordTitle } from "~/i18n/formatRecord";
import { useThemedStyles } from "~/theme";
import { STATUS_ICONS } from "~/theme/statusIcons";

import ArrivalSheet from "./ArrivalSheet";
import BelongingsSheet from "./BelongingsSheet";
import SaveErrorNotice from "./SaveErrorNotice";

/**
 * The next step of the crew assigned to `record`; renders nothing for other users or in a closed incident.
 * `isCompact` is the form for list rows.
 */
export default function NextStepButton({ record, ...props }) {
  // A boolean selector keeps a directory refresh from rendering every list row.
  const hasNextStep = useDirectoryStore(
    ({ user, incidents }) =>
      isEnRoute(record) &&
      isAssignedCrew(user, record) &&
      incidents.some(({ id, status }) => id === record.incidentId && status === "active"),
  );
  // The list recycles its rows, so the key keeps one record's state from reaching another.
  return hasNextStep ? <CrewActions key={record.id} record={record} {...props} /> : null;
}

function CrewActions({ record, isCompact = false, style }) {
  const { t } = useTranslation("recordStatus");
  const styles = useThemedStyles(getStyles);
  const navigation = useNavigation();
  const { changeStatus, isBlocked, saveError, belongingsPrompt } = useTransportStep(record);
  const [nextStatus] = getUpcomingStatuses(record);

  const step = needsDestination(record)
    ? {
        label: t("crewStep.needsDestination"),
        icon: "directions-fork",
        variant: "danger",
        onPress: () => navigation.navigate("NotifyFacility", { recordId: record.id }),
      }
    : {
        label: t(`crewStep.${nextStatus}`),
        icon: STATUS_ICONS[nextStatus],
        onPress: () => changeStatus({ to: nextStatus }),
      };

  return (
    <View style={[styles.actions, style]}>
      <SaveErrorNotice error={saveError} />
      <Button
        isCompact={isCompact}
        disabled={isBlocked}
        accessibilityHint={formatRecordTitle(record)}
        {...step}
      />
      {!isCompact && nextStatus === "arrived" && (
        <OtherArrivalButton
          record={record}
          disabled={isBlocked}
          saveError={saveError}
          onConfirm={changeStatus}
        />
      )}
      {belongingsPrompt && <BelongingsSheet {...belongingsPrompt} />}
    </View>
  );
}

function OtherArrivalButton({ disabled, ...props }) {
  const { t } = useTranslation("recordStatus");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        isCompact
        label={t("arrival.action")}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ArrivalSheet onClose={() => setIsSheetOpen(false)} {...props} />}
    </>
  );
}

const getStyles = ({ spacing }) => ({
  actions: { gap: spacing.sm },
});
