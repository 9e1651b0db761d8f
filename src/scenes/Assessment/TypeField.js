import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import SegmentedControl from "~/components/SegmentedControl";
import { ASSESSMENT_TYPES } from "~/domain/assessments";
import { formatAssessmentType } from "~/i18n/formatAssessment";

export default function TypeField() {
  const { t } = useTranslation("assessment");
  const { value, onChange } = useController({ name: "type" }).field;
  const options = ASSESSMENT_TYPES.map((type) => ({ value: type, label: formatAssessmentType(type) }));
  return <SegmentedControl label={t("typeLabel")} options={options} value={value} onChange={onChange} />;
}
