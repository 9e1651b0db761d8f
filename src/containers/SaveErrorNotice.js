import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";

/** Reports the `saveError` of useSaveAction. */
export default function SaveErrorNotice({ error }) {
  const { t } = useTranslation();
  if (!error) return null;
  return <Notice tone="error" title={t("notSaved.title")} message={t("notSaved.message")} />;
}
