import { useTranslation } from "react-i18next";

import SelectField from "~/components/SelectField";
import { canAssignUnit } from "~/domain/permissions";
import useUnitOptions from "~/hooks/useUnitOptions";
import useUser from "~/hooks/useUser";

/** Selects a unit id or null. It is read-only for a transport crew, which can use only its own unit. */
export default function UnitField({ incident, value, onChange, isRequired = false }) {
  const { t } = useTranslation("domain");
  const user = useUser();
  const options = useUnitOptions(incident).filter((option) => option.value !== null || !isRequired);
  return (
    <SelectField
      label={t("field.unit")}
      options={options}
      value={value}
      onChange={onChange}
      disabled={!canAssignUnit(user)}
    />
  );
}
