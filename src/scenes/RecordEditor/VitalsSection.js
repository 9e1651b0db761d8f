import { useTranslation } from "react-i18next";

import SectionHeader from "~/components/SectionHeader";

import FormRow from "./FormRow";
import FormTextField from "./FormTextField";
import { VITAL_ROWS } from "./formValues";

// The validity of dbp depends on sbp.
const RULES_BY_VITAL = { sbp: { deps: ["dbp"] } };

export default function VitalsSection() {
  const { t } = useTranslation("recordEditor");
  return (
    <>
      <SectionHeader title={t("section.vitals")} />
      {VITAL_ROWS.map((names) => (
        <FormRow key={names[0]} inputNames={names}>
          {names.map((name) => (
            <FormTextField
              key={name}
              name={name}
              rules={RULES_BY_VITAL[name]}
              aria-label={t(`domain:vital.${name}`)}
              keyboardType="number-pad"
            />
          ))}
        </FormRow>
      ))}
    </>
  );
}
