import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Sheet from "~/components/Sheet";
import { formatRecordTitle } from "~/i18n/formatRecord";

import BelongingsChoice from "./BelongingsChoice";
import SaveErrorNotice from "./SaveErrorNotice";

/** Shows the `belongingsPrompt` of useTransportStep. */
export default function BelongingsSheet({ record, action, choice, saveError, onConfirm, onClose }) {
  const { t } = useTranslation("groupTransport");
  return (
    <Sheet
      isVisible
      title={formatRecordTitle(record)}
      onClose={onClose}
      footer={
        <>
          <SaveErrorNotice error={saveError} />
          <Button
            label={t(`submit.${action}`, { count: 1 + choice.selectedIds.length })}
            onPress={onConfirm}
          />
        </>
      }
    >
      <BelongingsChoice {...choice} />
    </Sheet>
  );
}
