import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";

const ROLE_RESTRICTIONS = ["readOnly", "vitalsAndNotesOnly"];

export default function RestrictionNotice({ restriction }) {
  const { t } = useTranslation("recordEditor", { keyPrefix: "restriction" });
  return (
    <Notice
      tone={ROLE_RESTRICTIONS.includes(restriction) ? "info" : "warning"}
      title={t(`${restriction}.title`)}
      message={t(`${restriction}.message`)}
    />
  );
}
