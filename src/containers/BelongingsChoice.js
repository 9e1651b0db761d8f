import { useTranslation } from "react-i18next";

import ChoiceCard from "~/components/ChoiceCard";
import SectionHeader from "~/components/SectionHeader";
import useStatusText from "~/hooks/useStatusText";
import { formatRecordTitle } from "~/i18n/formatRecord";
import { joinParts } from "~/i18n/joinParts";

/** Takes the result of useBelongings, and renders nothing without `belongings`. */
export default function BelongingsChoice({ belongings, selectedIds, toggle }) {
  const { t } = useTranslation("belongings");
  if (belongings.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("include")} />
      {belongings.map((belonging) => (
        <BelongingOption
          key={belonging.id}
          belonging={belonging}
          isSelected={selectedIds.includes(belonging.id)}
          onPress={() => toggle(belonging.id)}
        />
      ))}
    </>
  );
}

function BelongingOption({ belonging, ...props }) {
  const { t } = useTranslation("domain");
  const detail = joinParts(t(`kind.${belonging.kind}`), useStatusText(belonging));
  return <ChoiceCard role="checkbox" title={formatRecordTitle(belonging)} lines={[detail]} {...props} />;
}
