import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import SegmentedControl from "~/components/SegmentedControl";

import QuestionCard from "./QuestionCard";

const BOOLEAN_OPTIONS = { no: false, yes: true };

/** `valuesByOption` maps the translation key of each option to its answer. */
export default function FindingField({ name, valuesByOption = BOOLEAN_OPTIONS, onAnswer }) {
  const { t } = useTranslation("assessment");
  const { value, onChange } = useController({ name }).field;
  const label = t(`question.${name}`);
  const options = Object.entries(valuesByOption).map(([key, answer]) => ({
    value: answer,
    label: t(`option.${key}`),
  }));

  function selectAnswer(answer) {
    onChange(answer);
    onAnswer?.(answer);
  }

  return (
    <QuestionCard title={label} hint={t(`hint.${name}`)}>
      <SegmentedControl label={label} options={options} value={value} onChange={selectAnswer} />
    </QuestionCard>
  );
}
