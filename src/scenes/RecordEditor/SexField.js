import { useTranslation } from "react-i18next";

import SelectField from "~/components/SelectField";
import { SEXES } from "~/domain/enums";

import useInput from "./useInput";

export default function SexField() {
  const { t } = useTranslation("domain");
  const { label, value, isReadOnly, onChange } = useInput("sex");
  const options = SEXES.map((sex) => ({ value: sex, label: t(`sex.${sex}`) }));
  return (
    <SelectField label={label} options={options} value={value} disabled={isReadOnly} onChange={onChange} />
  );
}
