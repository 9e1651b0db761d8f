import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";

/** `query` is the result of useRecordQuery. */
export default function NoMatchingRecords({ query }) {
  const { t } = useTranslation("recordList", { keyPrefix: "noMatch" });

  function clearQuery() {
    query.setSearchText("");
    query.clearFilters();
  }

  return (
    <EmptyState icon="magnify" title={t("title")} message={t("message")}>
      <Button variant="tonal" isCompact label={t("action")} onPress={clearQuery} />
    </EmptyState>
  );
}
