import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ArrivalSheet from "~/containers/ArrivalSheet";
import BelongingsSheet from "~/containers/BelongingsSheet";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import useTransportStep from "~/hooks/useTransportStep";

import DestinationSheet from "./DestinationSheet";
import DispositionSheet from "./DispositionSheet";

const SHEETS = {
  destination: DestinationSheet,
  arrival: ArrivalSheet,
  release: DispositionSheet,
  discharge: DispositionSheet,
};

/** `actions` come from getStatusActions. */
export default function StatusActions({ record, actions }) {
  const { t } = useTranslation("recordStatus");
  const navigation = useNavigation();
  const { changeStatus, isBlocked, saveError, belongingsPrompt } = useTransportStep(record);
  const [openSheet, setOpenSheet] = useState(null);
  // Another user's transition makes the open sheet's transition invalid.
  if (openSheet && openSheet.status !== record.status) setOpenSheet(null);
  const ActionSheet = openSheet && SHEETS[openSheet.name];

  function runAction({ name, to, routeName }) {
    if (to) changeStatus({ to });
    else if (routeName) navigation.navigate(routeName, { recordId: record.id });
    else setOpenSheet({ name, status: record.status });
  }

  async function confirmChange(change) {
    if (await changeStatus(change)) setOpenSheet(null);
  }

  return (
    <>
      {!ActionSheet && <SaveErrorNotice error={saveError} />}
      {actions.map((action, index) => (
        <Button
          key={action.name}
          label={t(`${action.name}.action`)}
          icon={action.icon}
          variant={index === 0 ? "primary" : "tonal"}
          isCompact={index > 0}
          disabled={isBlocked}
          onPress={() => runAction(action)}
        />
      ))}
      {ActionSheet && (
        <ActionSheet
          record={record}
          saveError={saveError}
          onConfirm={confirmChange}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {belongingsPrompt && <BelongingsSheet {...belongingsPrompt} />}
    </>
  );
}
