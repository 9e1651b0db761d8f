import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import Card from "~/components/Card";
import SectionHeader from "~/components/SectionHeader";
import { getBelongings } from "~/domain/belongings";
import useRecordsStore from "~/hooks/useRecordsStore";

import LinkedRecordRow from "./LinkedRecordRow";

export default function BelongingsCard({ record }) {
  const { t } = useTranslation("belongings");
  const belongings = useRecordsStore(useShallow((state) => getBelongings(state.recordsById, record.id)));
  if (belongings.length === 0) return null;

  return (
    <Card>
      <SectionHeader title={t("title")} />
      {belongings.map((belonging) => (
        <LinkedRecordRow key={belonging.id} record={belonging} />
      ))}
    </Card>
  );
}
