import { useTranslation } from "react-i18next";

import { formatRecordName, getDisplayTag } from "~/i18n/formatRecord";

import useOwner from "./useOwner";

/** Returns the kind of `record`, and its owner if this device has that record, as in "Pet with T-1021". */
export default function useKindText(record) {
  const { t } = useTranslation("recordList");
  const owner = useOwner(record.ownerId);
  const kind = t(`domain:kind.${record.kind}`);
  return owner ? t("kindWithOwner", { kind, owner: getDisplayTag(owner) ?? formatRecordName(owner) }) : kind;
}
