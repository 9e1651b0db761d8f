import { useTranslation } from "react-i18next";

import SegmentedControl from "~/components/SegmentedControl";
import { RECORD_KINDS } from "~/domain/enums";

import useInput from "./useInput";

export default function KindSection({ onKindChange }) {
  const { t } = useTranslation("domain");
  const { label, value, isReadOnly, onChange } = useInput("kind", { onChange: onKindChange });
  const options = RECORD_KINDS.map((kind) => ({ value: kind, label: t(`kind.${kind}`) }));
  return (
    <SegmentedControl
      label={label}
      options={options}
      value={value}
      disabled={isReadOnly}
      onChange={onChange}
    />
  );
}
