import { useTranslation } from "react-i18next";

import ChoiceCard from "~/components/ChoiceCard";
import SectionHeader from "~/components/SectionHeader";
import { formatRecordTitle } from "~/i18n/formatRecord";

/** Takes the result of useBelongings, and renders nothing without `belongings`. */
export default function BelongingsChoice({ belongings, selectedIds, toggle }) {
  const { t } = useTranslation("belongings");
  if (belongings.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("include")} />
      {belongings.map((belonging) => (
        <ChoiceCard
          key={belonging.id}
          role="checkbox"
          title={formatRecordTitle(belonging)}
          lines={[t(`domain:kind.${belonging.kind}`)]}
          isSelected={selectedIds.includes(belonging.id)}
          onPress={() => toggle(belonging.id)}
        />
      ))}
    </>
  );
}
