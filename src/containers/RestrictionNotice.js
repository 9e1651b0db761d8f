import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";

export default function RestrictionNotice({ restriction, tone }) {
  const { t } = useTranslation("recordEditor", { keyPrefix: "restriction" });
  return <Notice tone={tone} title={t(`${restriction}.title`)} message={t(`${restriction}.message`)} />;
}
