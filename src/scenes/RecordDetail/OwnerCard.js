import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import SectionHeader from "~/components/SectionHeader";
import SummaryRow from "~/components/SummaryRow";
import useOwner from "~/hooks/useOwner";

import LinkedRecordRow from "./LinkedRecordRow";
import OwnerActions from "./OwnerActions";

export default function OwnerCard({ record, canChangeOwner }) {
  const { t } = useTranslation("belongings");
  const owner = useOwner(record.ownerId);
  if (!record.ownerId && !canChangeOwner) return null;

  return (
    <Card>
      <SectionHeader title={t("domain:field.ownerId")} />
      {owner && <LinkedRecordRow record={owner} />}
      {record.ownerId && !owner && (
        <SummaryRow title={t("owner.unavailable")} lines={[t("owner.unavailableReason")]} />
      )}
      {canChangeOwner && <OwnerActions record={record} />}
    </Card>
  );
}
