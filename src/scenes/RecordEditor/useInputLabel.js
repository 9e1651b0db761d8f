import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { VITAL_NAMES } from "~/domain/vitals";

/** Returns the label of the input `name` for the selected kind. */
export default function useInputLabel(name) {
  const { t } = useTranslation("domain");
  const kind = useWatch({ name: "kind" });
  return VITAL_NAMES.includes(name) ? t(`vitalShort.${name}`) : t(`field.${name}`, { context: kind });
}
